import type { ReactNode } from 'react';

import {
  createTenantSchema,
  getTenantValues,
  type TenantFormContext,
} from '../../ledger/forms/tenant-form';
import type { Unit } from '../../ledger/records';
import { hasRentPayments, type Lease } from '../../ledger/tenancies/lease';
import { useSettings, useToday } from '../../state/settings';
import { useLease } from '../../state/tenancies';
import { useUnit } from '../../state/units';
import { FormScreen } from '../../ui/forms/form-screen';
import { MoreOptions } from '../../ui/forms/more-options';
import { TextField } from '../../ui/forms/text-field';
import { useLedgerForm } from '../../ui/forms/use-ledger-form';
import { Stack } from '../../ui/layout';
import { useRegion } from '../../ui/ui-provider';
import { useInitialValue } from '../common/use-initial-value';
import type { ScreenProps } from '../routes';
import { PaymentHistoryFields } from './payment-history-fields';
import { FirstChargeField, LeaseStartField, RentField, ScheduleOptions } from './schedule-fields';
import { EditedScheduleSummary, NewScheduleSummary } from './schedule-summary';
import { useSaveTenant } from './use-save-tenant';

export function TenantFormScreen({ route }: ScreenProps<'TenantForm'>): ReactNode {
  const unit = useUnit(route.params.unitId);
  const lease = useInitialValue(useLease(route.params.tenancyId));
  return unit && <TenantForm unit={unit} lease={lease} />;
}

function TenantForm({ unit, lease }: { unit: Unit; lease: Lease | undefined }): ReactNode {
  const region = useRegion();
  const today = useToday();
  const settings = useSettings();
  const saveTenant = useSaveTenant(unit, lease);
  const context: TenantFormContext = { unit, tenancy: lease?.tenancy, region, today };
  const form = useLedgerForm({
    defaultValues: getTenantValues(context, settings),
    getSchema: (values) => createTenantSchema(values, context),
  });
  const isNew = lease === undefined;
  const arePeriodsLocked = !isNew && hasRentPayments(lease);

  return (
    <FormScreen form={form} title={isNew ? 'Add tenant' : 'Edit tenancy'} onSubmit={saveTenant}>
      <TextField
        control={form.control}
        name="tenantName"
        label="Full name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={isNew}
      />
      <TextField
        control={form.control}
        name="contactNote"
        label="Phone/e-mail note (optional)"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <LeaseStartField form={form} context={context} isLocked={arePeriodsLocked} />
      {!arePeriodsLocked && <PaymentHistoryFields form={form} context={context} />}
      <RentField form={form} context={context} />
      <Stack gap="sm">
        <MoreOptions>
          <ScheduleOptions form={form} context={context} isLocked={arePeriodsLocked} />
          {isNew && <FirstChargeField form={form} context={context} />}
        </MoreOptions>
        {isNew ? (
          <NewScheduleSummary form={form} context={context} />
        ) : (
          <EditedScheduleSummary form={form} context={context} lease={lease} />
        )}
      </Stack>
    </FormScreen>
  );
}
