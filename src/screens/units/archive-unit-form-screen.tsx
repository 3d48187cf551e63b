import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { getLaterDate, isIsoDate } from '../../ledger/dates/dates';
import { createLeaseEndsSchema } from '../../ledger/forms/archive-form';
import { formatCount } from '../../ledger/labels';
import type { Lease } from '../../ledger/tenancies/lease';
import { planLeaseEnd } from '../../ledger/tenancies/lease-end';
import { useToday } from '../../state/settings';
import { useArchiveUnit, useOpenLeases } from '../../state/units';
import { DateField } from '../../ui/forms/date-field';
import { FormScreen } from '../../ui/forms/form-screen';
import { useLedgerForm } from '../../ui/forms/use-ledger-form';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useFinishForm } from '../common/use-finish-form';
import type { ScreenProps } from '../routes';

export function ArchiveUnitFormScreen({ route }: ScreenProps<'ArchiveUnitForm'>): ReactNode {
  const { unitId } = route.params;
  const leases = useOpenLeases(unitId);
  const today = useToday();
  const archiveUnit = useArchiveUnit();
  const finishForm = useFinishForm();

  const tenancies = leases.map((lease) => lease.tenancy);
  const form = useLedgerForm({
    defaultValues: Object.fromEntries<string>(
      tenancies.map(({ id, leaseStart }) => [id, getLaterDate(leaseStart, today)]),
    ),
    getSchema: () => createLeaseEndsSchema(tenancies),
  });
  const typedDates = useWatch({ control: form.control });

  return (
    <FormScreen
      form={form}
      title="Archive unit"
      submitLabel="Archive"
      onSubmit={(leaseEnds) => finishForm(archiveUnit(unitId, leaseEnds), 'Unit archived')}
    >
      <Stack gap="lg">
        <Text tone="muted">
          An archived unit keeps its records, and anything still owed stays in your arrears.
        </Text>
        {leases.map((lease) => (
          <DateField
            key={lease.tenancy.id}
            control={form.control}
            name={lease.tenancy.id}
            label={`End date for ${lease.tenancy.tenantName}`}
            hint={describeLeaseEnd(lease, typedDates[lease.tenancy.id] ?? '')}
          />
        ))}
      </Stack>
    </FormScreen>
  );
}

function describeLeaseEnd(lease: Lease, typedDate: string): string | undefined {
  if (!isIsoDate(typedDate)) return undefined;
  const { added, removed, flagged } = planLeaseEnd(lease, typedDate);
  const effects = [
    removed.length > 0 && `Removes ${formatCount(removed.length, 'later charge')}.`,
    flagged.length > 0 &&
      `Keeps and flags ${formatCount(flagged.length, 'later charge')} with payments.`,
    added.length > 0 && `Adds ${formatCount(added.length, 'missing charge')}.`,
  ];
  return effects.filter(Boolean).join(' ') || 'No charges change.';
}
