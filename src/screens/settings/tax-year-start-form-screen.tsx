import { dequal } from 'dequal/lite';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { MONTH_NAMES } from '../../ledger/dates/date-format';
import {
  CALENDAR_YEAR_START,
  formatTaxYearStart,
  NATIONAL_TAX_YEARS,
  type TaxYearStart,
} from '../../ledger/dates/tax-year';
import { createTaxYearStartSchema } from '../../ledger/forms/tax-year-start-form';
import { useSettings, useUpdateSettings } from '../../state/settings';
import { ChoiceInput } from '../../ui/forms/choice-field';
import { FormScreen, type SubmitOutcome } from '../../ui/forms/form-screen';
import { SelectField } from '../../ui/forms/select-field';
import { TextField } from '../../ui/forms/text-field';
import { useLedgerForm } from '../../ui/forms/use-ledger-form';
import { useFinishForm } from '../common/use-finish-form';

const SHORTCUTS = [
  { label: formatTaxYearStart(CALENDAR_YEAR_START), value: CALENDAR_YEAR_START },
  ...NATIONAL_TAX_YEARS.map(({ countryName, start }) => ({
    label: `${formatTaxYearStart(start)} (${countryName})`,
    value: start,
  })),
];

const MONTH_OPTIONS = MONTH_NAMES.map((label, index) => ({ value: String(index + 1), label }));

export function TaxYearStartFormScreen(): ReactNode {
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
  const typedStart = { taxYearStartMonth: Number(month), taxYearStartDay: Number(day) };
  const shortcut = SHORTCUTS.find(({ value }) => dequal(value, typedStart));

  function applyShortcut(start: TaxYearStart): void {
    form.setValue('taxYearStartMonth', String(start.taxYearStartMonth), { shouldDirty: true });
    form.setValue('taxYearStartDay', String(start.taxYearStartDay), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  function saveStart(start: TaxYearStart): SubmitOutcome {
    return finishForm(updateSettings(start), 'Tax year start saved');
  }

  return (
    <FormScreen form={form} title="Tax year start" onSubmit={saveStart}>
      <ChoiceInput
        label="Usual dates"
        options={SHORTCUTS}
        value={shortcut?.value ?? typedStart}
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
