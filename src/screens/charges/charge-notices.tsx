import type { ReactNode } from 'react';

import { formatChargeName } from '../../ledger/charges/charge-name';
import { getCredit, isUnpaid } from '../../ledger/charges/charge-status';
import { formatDate } from '../../ledger/dates/date-format';
import { planCreditMove } from '../../ledger/payments/payment-plan';
import { isAfterLeaseEnd } from '../../ledger/tenancies/lease';
import { useMoveCredit } from '../../state/payments';
import { useToast } from '../../state/toast';
import type { ChargeDetail } from '../../store/queries/charge-detail';
import { Notice } from '../../ui/notice';
import { useRegion } from '../../ui/ui-provider';
import { describeSpread } from '../payments/payment-text';

export function AfterLeaseEndNotice({ charge, lease: { tenancy } }: ChargeDetail): ReactNode {
  if (tenancy.leaseEnd === null || !isAfterLeaseEnd(charge, tenancy)) return null;
  return (
    <Notice
      tone="warning"
      message={`This charge is for time after the tenancy's end on ${formatDate(tenancy.leaseEnd)}. It was kept for its payments.`}
    />
  );
}

/** Offers "Move credit" on a charge that holds a credit, and on the tenancy's unpaid charges. */
export function CreditNotice({ charge, lease }: ChargeDetail): ReactNode {
  const region = useRegion();
  const moveCredit = useMoveCredit();
  const { showUndoable } = useToast();

  const candidates = isUnpaid(charge) ? lease.charges : [charge];
  const source = candidates.find((candidate) => getCredit(candidate) > 0);
  const spread = source && planCreditMove(source, lease.charges);
  if (!source || !spread) return null;

  const sourceName = formatChargeName(source, lease.tenancy.frequency);
  return (
    <Notice
      message={`The credit on ${sourceName} could pay:\n${describeSpread(spread, lease, region)}`}
      actions={[
        {
          label: 'Move credit',
          onPress: () => showUndoable(moveCredit(source.id), 'Credit moved'),
        },
      ]}
    />
  );
}
