import type { ReactNode } from 'react';

import { formatChargeName } from '../../ledger/charges/charge-name';
import { isUnpaid } from '../../ledger/charges/charge-status';
import { useChargeDetail } from '../../state/charges';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { ScreenTitle, Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { ReceiptList } from '../payments/receipt-list';
import type { ScreenProps } from '../routes';
import { ChargeActions } from './charge-actions';
import { AfterLeaseEndNotice, CreditNotice } from './charge-notices';
import { ChargeSummary } from './charge-summary';

export function ChargeDetailScreen({ route, navigation }: ScreenProps<'ChargeDetail'>): ReactNode {
  const { chargeId } = route.params;
  const detail = useChargeDetail(chargeId);
  if (detail === undefined) {
    return (
      <Screen>
        <ScreenTitle title="Charge removed" subtitle="It is no longer in the ledger." />
      </Screen>
    );
  }

  const { charge, lease, receipts } = detail;
  const recordButton = (
    <Button
      label="Record payment"
      variant={isUnpaid(charge) ? 'primary' : 'outline'}
      onPress={() => navigation.navigate('PaymentEntry', { chargeId })}
    />
  );

  return (
    <Screen footer={!charge.waived && recordButton}>
      <ScreenTitle
        title={formatChargeName(charge, lease.tenancy.frequency)}
        subtitle={`${lease.tenancy.tenantName} · ${lease.unit.name}`}
      />
      <ChargeSummary {...detail} />
      <AfterLeaseEndNotice {...detail} />
      <CreditNotice {...detail} />
      <Section title="Payments">
        {receipts.length === 0 && (
          <Text tone="muted">
            {isUnpaid(charge) ? 'None yet. Record one when the money arrives.' : 'None.'}
          </Text>
        )}
        <ReceiptList {...detail} />
      </Section>
      <ChargeActions {...detail} />
    </Screen>
  );
}
