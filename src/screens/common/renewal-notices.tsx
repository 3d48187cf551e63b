import { type ReactNode, useState } from 'react';

import { formatDate } from '../../ledger/dates/date-format';
import type { IsoDate } from '../../ledger/dates/dates';
import { formatCount } from '../../ledger/labels';
import { useExtendTenancy, useRenewals, useSetTenancyRolling } from '../../state/renewals';
import { useToday } from '../../state/settings';
import { useToast } from '../../state/toast';
import type { Renewal } from '../../store/queries/renewals';
import { Disclosure } from '../../ui/disclosure';
import { Notice } from '../../ui/notice';
import { useTapGuard } from '../../ui/use-tap-guard';

const INITIAL_NOTICE_COUNT = 2;

/** The renewal prompts of one unit or, without `unitId`, of all units. */
export function RenewalNotices({ unitId }: { unitId?: string }): ReactNode {
  const renewals = useRenewals().filter(
    ({ tenancy }) => unitId === undefined || tenancy.unitId === unitId,
  );
  const today = useToday();
  const extendTenancy = useExtendTenancy();
  const setTenancyRolling = useSetTenancyRolling();
  const { showUndoable } = useToast();
  const { isLocked, runOnce } = useTapGuard();
  const [isExpanded, setIsExpanded] = useState(false);

  function extendOnce({ tenancy }: Renewal): void {
    showUndoable(extendTenancy(tenancy.id), `Added 12 months for ${tenancy.tenantName}`);
  }

  function keepExtending({ tenancy }: Renewal): void {
    showUndoable(
      setTenancyRolling(tenancy.id, true),
      `Rent for ${tenancy.tenantName} will keep extending`,
    );
  }

  const collapsedCount = renewals.length - INITIAL_NOTICE_COUNT;
  return (
    <>
      {(isExpanded ? renewals : renewals.slice(0, INITIAL_NOTICE_COUNT)).map((renewal) => (
        <Notice
          key={renewal.tenancy.id}
          message={`${unitId === undefined ? renewal.unitName : renewal.tenancy.tenantName}: ${describeRenewal(renewal, today)}`}
          actions={[
            {
              label: 'Extend 12 months',
              disabled: isLocked,
              onPress: () => runOnce(() => extendOnce(renewal)),
            },
            {
              label: 'Keep extending',
              disabled: isLocked,
              onPress: () => runOnce(() => keepExtending(renewal)),
            },
          ]}
        />
      ))}
      {collapsedCount > 0 && (
        <Disclosure
          variant="link"
          label={`${collapsedCount} more to renew`}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </>
  );
}

function describeRenewal({ lastCharge, unchargedCount }: Renewal, today: IsoDate): string {
  const lastDueDate = formatDate(lastCharge.dueDate);
  if (unchargedCount > 0) {
    return `${formatCount(unchargedCount, 'rent date')} passed uncharged since ${lastDueDate}`;
  }
  return `last charge ${lastCharge.dueDate < today ? 'was' : 'is'} due ${lastDueDate}`;
}
