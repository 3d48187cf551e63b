import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { MONTH_NAMES } from '../../ledger/date-format';
import { createTaxYearStartSchema } from '../../ledger/forms/tax-year-start-form';
import type { TaxYearStart } from '../../ledger/tax-year';
import { useSettings, useUpdateSettings } from '../../state/settings';
import { ChoiceInput } from '../../ui/forms/choice-field';
import { FormScreen, type SubmitOutcome } from '../../ui/forms/form-screen';
import { SelectField } from '../../ui/forms/select-field';
import { TextField } from '../../ui/forms/text-field';
import { useLedgerForm } from '../../ui/forms/use-ledger-form';
import { useFinishForm } from '../common/use-finish-form';

interface TypedStart {
  month: string;
  day: string;
}

const SHORTCUTS = [
  { label: '1 January', value: { month: '1', day: '1' } },
  { label: '6 April (UK)', value: { month: '4', day: '6' } },
  { label: '1 July (Australia)', value: { month: '7', day: '1' } },
];

const MONTH_OPTIONS = MONTH_NAMES.map((label, index) => ({ value: String(index + 1), label }));

export function TaxYearStartScreen(): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const finishForm = useFinishForm();
  const form = useLedgerForm({
    defaultValues: {
      taxYearStartMonth: String(settings.taxYearStartMonth),
      taxYearStartDay: String(settings.taxYearStartDay),
    },
    getSchema: (values) => createTaxYearStartSchema(Number(values.taxYearStartMonth)),
  });
  const { control } = form;
  const [month, day] = useWatch({ control, name: ['taxYearStartMonth', 'taxYearStartDay'] });
  const shortcut = SHORTCUTS.find(({ value }) => value.month === month && value.day === day);

  function applyShortcut(start: TypedStart): void {
    form.setValue('taxYearStartMonth', start.month, { shouldDirty: true });
    form.setValue('taxYearStartDay', start.day, { shouldDirty: true, shouldValidate: true });
  }

  function saveStart(start: TaxYearStart): SubmitOutcome {
    return finishForm(updateSettings(start), 'Tax year start saved');
  }

  return (
    <FormScreen form={form} title="Tax year start" onSubmit={saveStart}>
      <ChoiceInput
        label="Usual dates"
        options={SHORTCUTS}
        value={shortcut?.value ?? { month, day }}
        onChange={applyShortcut}
      />
      <SelectField
        control={control}
        name="taxYearStartMonth"
        label="Month"
        options={MONTH_OPTIONS}
      />
      <TextField control={control} name="taxYearStartDay" label="Day" inputMode="numeric" />
    </FormScreen>
  );
}
