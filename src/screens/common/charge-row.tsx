import { dequal } from 'dequal/lite';
import { memo, type ReactNode } from 'react';

import { isOverdue, isUnpaid } from '../../ledger/charges/charge-status';
import { listChargeFacts, type SummarizedCharge } from '../../ledger/charges/charge-summary';
import type { Currency, MinorUnits } from '../../ledger/money/money';
import { ListRow } from '../../ui/list-row';
import { SwipeRow } from '../../ui/swipe-row';
import { useFormatMoney, useUiEnvironment } from '../../ui/ui-provider';
import { useAppNavigation } from '../routes';
import { useMarkPaid } from './use-mark-paid';

interface ChargeRowProps {
  charge: SummarizedCharge;
  name: string;
  currency: Currency;
  /** Shown where the list holds more than one tenant's charges. */
  tenantName?: string;
}

/** Compared by value, so that a payment renders only the row that it changed. */
export const ChargeRow = memo(function ChargeRow({
  charge,
  name,
  currency,
  tenantName,
}: ChargeRowProps): ReactNode {
  const navigation = useAppNavigation();
  const markPaid = useMarkPaid();
  const formatMoney = useFormatMoney();
  const { today } = useUiEnvironment();

  const formatAmount = (amount: MinorUnits): string => formatMoney(amount, currency);
  const facts = listChargeFacts(charge, today, formatAmount);
  // Beside the wide "overdue (part-paid)" chip, one line would wrap in the middle of a fact.
  const factSeparator = isOverdue(charge) && charge.paidMinor > 0 ? '\n' : ' · ';
  const swipeAction = {
    label: 'Mark paid in full',
    onPress: () => markPaid({ ...charge, name }, currency),
  };

  return (
    <SwipeRow action={isUnpaid(charge) ? swipeAction : null}>
      <ListRow
        title={name}
        subtitle={[tenantName, facts.join(factSeparator)].filter(Boolean).join('\n')}
        value={formatAmount(charge.amountDueMinor)}
        charge={charge}
        onPress={() => navigation.navigate('ChargeDetail', { chargeId: charge.id })}
      />
    </SwipeRow>
  );
}, dequal);
