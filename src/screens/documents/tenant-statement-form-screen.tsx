import type { ReactNode } from 'react';

import type { DateRange } from '../../ledger/dates/dates';
import {
  createStatementSchema,
  getDefaultStatementValues,
} from '../../ledger/forms/tenant-statement-form';
import type { Lease } from '../../ledger/tenancies/lease';
import { useShareStatement } from '../../state/documents';
import { useToday } from '../../state/settings';
import { useLease } from '../../state/tenancies';
import { DateField } from '../../ui/forms/date-field';
import { FormScreen, type SubmitOutcome } from '../../ui/forms/form-screen';
import { useLedgerForm } from '../../ui/forms/use-ledger-form';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { type ScreenProps, useAppNavigation } from '../routes';

export function TenantStatementFormScreen({
  route,
}: ScreenProps<'TenantStatementForm'>): ReactNode {
  const lease = useLease(route.params.tenancyId);
  return lease && <TenantStatementForm lease={lease} />;
}

function TenantStatementForm({ lease }: { lease: Lease }): ReactNode {
  const navigation = useAppNavigation();
  const shareStatement = useShareStatement();
  const form = useLedgerForm({
    defaultValues: getDefaultStatementValues(lease, useToday()),
    getSchema: createStatementSchema,
  });

  async function submitStatement(range: DateRange): Promise<SubmitOutcome> {
    const outcome = await shareStatement.run(lease.tenancy.id, range);
    // The user may have left the form while the PDF was being created.
    if (outcome?.ok && navigation.isFocused()) navigation.goBack();
    return outcome;
  }

  return (
    <FormScreen form={form} title="Statement" submitLabel="Share" onSubmit={submitStatement}>
      <Stack gap="lg">
        <Text tone="muted">
          {`A PDF for ${lease.tenancy.tenantName} with every charge and payment between these dates, and a running balance.`}
        </Text>
        <Stack gap="xs">
          <DateField control={form.control} name="start" label="From" />
          <DateField control={form.control} name="end" label="To" />
        </Stack>
        {shareStatement.isRunning && <Notice tone="info" message="Creating the PDF…" />}
      </Stack>
    </FormScreen>
  );
}
