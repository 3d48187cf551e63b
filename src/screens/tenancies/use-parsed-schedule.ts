import { useWatch } from 'react-hook-form';

import {
  parseSchedule,
  type TenantFormContext,
  type TenantInput,
  type TenantValues,
} from '../../ledger/forms/tenant-form';
import type { NewSchedule } from '../../ledger/tenancies/schedule-plan';
import type { LedgerForm } from '../../ui/forms/use-ledger-form';

export interface TenantFormProps {
  form: LedgerForm<TenantValues, TenantInput>;
  context: TenantFormContext;
}

/** The schedule as currently entered, or null while one of its fields is invalid. */
export function useParsedSchedule({ form, context }: TenantFormProps): NewSchedule | null {
  return parseSchedule(useWatch({ control: form.control, name: 'schedule' }), context);
}
