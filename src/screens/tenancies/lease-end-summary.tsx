import type { ReactNode } from 'react';

import { formatChargeName, formatPeriodName } from '../../ledger/charges/charge-name';
import { formatCount } from '../../ledger/labels';
import type { Charge, RentFrequency } from '../../ledger/records';
import type { Lease } from '../../ledger/tenancies/lease';
import type { LeaseEndPreview } from '../../ledger/tenancies/lease-end-preview';
import { CardList } from '../../ui/card';
import { PlusIcon, TrashIcon, TriangleAlertIcon } from '../../ui/icons';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { useFormatMoney } from '../../ui/ui-provider';

const MAX_LISTED_NAMES = 6;

/** What saving the end date does to the charges. */
export function LeaseEndSummary({
  lease: { tenancy, unit },
  preview: { added, removed, flagged, outdated, previousRentMinor },
}: {
  lease: Lease;
  preview: LeaseEndPreview;
}): ReactNode {
  const { frequency } = tenancy;
  const formatMoney = useFormatMoney();
  const addedNames = joinNames(added.map((charge) => formatPeriodName(charge, frequency)));
  const addedRents = new Set(
    added.map((charge) => formatMoney(charge.amountDueMinor, unit.currency)),
  );
  const outdatedWarning = describeOutdatedCharges(outdated, frequency);

  return (
    <Stack gap="sm">
      {added.length + removed.length + flagged.length === 0 && (
        <Notice message="No charges will be added or removed." />
      )}
      <CardList>
        {added.length > 0 && (
          <ListRow
            icon={PlusIcon}
            title={`${formatCount(added.length, 'charge')} will be added`}
            subtitle={`${addedNames}, at ${[...addedRents].join(', then ')}`}
          />
        )}
        {removed.length > 0 && (
          <ListRow
            icon={TrashIcon}
            title={`${formatCount(removed.length, 'charge')} will be removed`}
            subtitle={joinChargeNames(removed, frequency)}
          />
        )}
        {flagged.length > 0 && (
          <ListRow
            icon={TriangleAlertIcon}
            titleTone="warning"
            title={`${formatCount(flagged.length, 'charge')} will stay, flagged`}
            subtitle={`${joinChargeNames(flagged, frequency)}: after the end date, but with payments`}
          />
        )}
      </CardList>
      {previousRentMinor !== null && (
        <Notice
          tone="warning"
          message={`The rent so far was ${formatMoney(previousRentMinor, unit.currency)}. If the new rent doesn't apply yet, edit the added charges after saving.`}
        />
      )}
      {outdatedWarning !== null && <Notice tone="warning" message={outdatedWarning} />}
    </Stack>
  );
}

/** Null when `outdated` is empty. */
export function describeOutdatedCharges(
  outdated: readonly Charge[],
  frequency: RentFrequency,
): string | null {
  if (outdated.length === 0) return null;
  return `Check what was adjusted for the old end date: ${joinChargeNames(outdated, frequency)}.`;
}

function joinChargeNames(charges: readonly Charge[], frequency: RentFrequency): string {
  return joinNames(charges.map((charge) => formatChargeName(charge, frequency)));
}

function joinNames(names: readonly string[]): string {
  return names.length > MAX_LISTED_NAMES
    ? [names.at(0), names.at(-1)].join(' to ')
    : names.join(', ');
}
