import { type ReactNode, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import {
  createLeaseEndSchema,
  findLeaseEndPreview,
  getLeaseEndValues,
  suggestClosingCharge,
} from '../../ledger/forms/lease-end-form';
import type { Lease } from '../../ledger/tenancies/lease';
import type { LeaseEndFields } from '../../ledger/tenancies/lease-end';
import { listOutdatedCharges } from '../../ledger/tenancies/lease-end-preview';
import { useToday } from '../../state/settings';
import { useLease, useSetLeaseEnd } from '../../state/tenancies';
import { DateField } from '../../ui/forms/date-field';
import { FormScreen, type SubmitOutcome } from '../../ui/forms/form-screen';
import { useFieldChange } from '../../ui/forms/use-field-change';
import { useLedgerForm } from '../../ui/forms/use-ledger-form';
import { Stack } from '../../ui/layout';
import { useRegion } from '../../ui/ui-provider';
import { useFinishForm } from '../common/use-finish-form';
import { useInitialValue } from '../common/use-initial-value';
import type { ScreenProps } from '../routes';
import { LeaseEndOptions } from './lease-end-options';
import { describeOutdatedCharges, LeaseEndSummary } from './lease-end-summary';
import { useConfirmLongSchedule } from './use-confirm-long-schedule';

export function LeaseEndFormScreen({ route }: ScreenProps<'LeaseEndForm'>): ReactNode {
  const lease = useInitialValue(useLease(route.params.tenancyId));
  return lease && <LeaseEndForm lease={lease} />;
}

function LeaseEndForm({ lease }: { lease: Lease }): ReactNode {
  const { tenancy, unit } = lease;
  const region = useRegion();
  const today = useToday();
  const setLeaseEnd = useSetLeaseEnd();
  const confirmLongSchedule = useConfirmLongSchedule();
  const finishForm = useFinishForm();
  const form = useLedgerForm({
    defaultValues: getLeaseEndValues(lease, today, region),
    getSchema: (values) => createLeaseEndSchema(values, lease, region),
  });
  const leaseEnd = useWatch({ control: form.control, name: 'leaseEnd' });
  const preview = useMemo(() => findLeaseEndPreview(lease, leaseEnd), [lease, leaseEnd]);

  // Amounts entered for one end date are wrong for any other.
  useFieldChange(form, 'leaseEnd', (newLeaseEnd) => {
    form.setValue('lastChargeMinor', '');
    form.setValue('hasClosingCharge', false);
    form.setValue('closingCharge', suggestClosingCharge(lease, newLeaseEnd, region));
    form.clearErrors(['lastChargeMinor', 'closingCharge']);
  });

  async function saveLeaseEnd(fields: LeaseEndFields): Promise<SubmitOutcome> {
    if (!(await confirmLongSchedule(preview?.added ?? []))) return null;
    return finishForm(setLeaseEnd(tenancy.id, fields), 'End date saved');
  }

  function removeLeaseEnd(): SubmitOutcome {
    const warning = describeOutdatedCharges(listOutdatedCharges(lease, null), tenancy.frequency);
    const message = warning === null ? 'End date removed' : `End date removed. ${warning}`;
    return finishForm(setLeaseEnd(tenancy.id, { leaseEnd: null }), message);
  }

  const isRemovable = tenancy.leaseEnd !== null && !unit.archived;
  return (
    <FormScreen
      form={form}
      title={tenancy.leaseEnd === null ? 'End tenancy' : 'Change end date'}
      onSubmit={saveLeaseEnd}
      actions={isRemovable ? [{ label: 'Remove end date', onPress: removeLeaseEnd }] : []}
    >
      <DateField
        control={form.control}
        name="leaseEnd"
        label="End date"
        hint={`The last day for ${tenancy.tenantName}.`}
      />
      {preview && (
        <Stack gap="lg">
          <LeaseEndSummary lease={lease} preview={preview} />
          <LeaseEndOptions form={form} lease={lease} preview={preview} />
        </Stack>
      )}
    </FormScreen>
  );
}
