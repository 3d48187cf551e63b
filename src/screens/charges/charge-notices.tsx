import type { ReactNode } from 'react';

import { getCredit } from '../../ledger/charge-status';
import { formatDate } from '../../ledger/date-format';
import { isAfterLeaseEnd } from '../../ledger/lease';
import { planCreditMove } from '../../ledger/payment-plan';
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

/** Offers "Move credit" while the tenancy has an unpaid charge that could take it. */
export function CreditNotice({ charge, lease }: ChargeDetail): ReactNode {
  const region = useRegion();
  const moveCredit = useMoveCredit();
  const { showUndoable } = useToast();

  const spread = getCredit(charge) > 0 ? planCreditMove(charge, lease.charges) : null;
  if (spread === null) return null;
  return (
    <Notice
      message={`The credit could pay:\n${describeSpread(spread, lease, region)}`}
      actions={[
        {
          label: 'Move credit',
          onPress: () => showUndoable(moveCredit(charge.id), 'Credit moved'),
        },
      ]}
    />
  );
}
