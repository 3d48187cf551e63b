import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { createUnitSchema, type UnitFields } from '../../ledger/forms/unit-form';
import { MAX_DUE_DAY } from '../../ledger/limits';
import type { Currency } from '../../ledger/money/money';
import { formatPlainAmount } from '../../ledger/money/money-format';
import { useSettings } from '../../state/settings';
import { useToast } from '../../state/toast';
import { useCreateUnit, useIsCurrencyLocked, useUnit, useUpdateUnit } from '../../state/units';
import { AmountField } from '../../ui/forms/amount-field';
import { ChoiceField } from '../../ui/forms/choice-field';
import { FormScreen, type SubmitOutcome } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useLedgerForm } from '../../ui/forms/use-ledger-form';
import { useRegion } from '../../ui/ui-provider';
import { CURRENCY_OPTIONS } from '../common/field-options';
import { useFinishForm } from '../common/use-finish-form';
import type { ScreenProps } from '../routes';

const EDITED_RENT_HINT =
  "Applies to charges added from now on. For those already listed, use Change rent in the unit's menu.";

// Most Australian rents are weekly or fortnightly.
const NEW_RENT_HINTS: Partial<Record<Currency, string>> = {
  AUD: 'For weekly rent, an estimate will do. Set the real figure when you add the tenant, under More options.',
};

export function UnitFormScreen({ navigation, route }: ScreenProps<'UnitForm'>): ReactNode {
  const { unitId } = route.params;
  const unit = useUnit(unitId);
  const isCurrencyLocked = useIsCurrencyLocked(unitId);
  const { defaultCurrency } = useSettings();
  const region = useRegion();
  const createUnit = useCreateUnit();
  const updateUnit = useUpdateUnit();
  const finishForm = useFinishForm();
  const { showSuccess } = useToast();

  const form = useLedgerForm({
    defaultValues: {
      name: unit?.name ?? '',
      addressLabel: unit?.addressLabel ?? '',
      currency: unit?.currency ?? defaultCurrency,
      monthlyRentMinor: unit ? formatPlainAmount(unit.monthlyRentMinor, region) : '',
      dueDay: String(unit?.dueDay ?? 1),
    },
    getSchema: (values) => createUnitSchema(values.currency, region),
  });
  const { control } = form;
  const currency = useWatch({ control, name: 'currency' });

  function saveUnit(fields: UnitFields): SubmitOutcome {
    if (unitId !== undefined) return finishForm(updateUnit(unitId, fields), 'Unit saved');
    const outcome = createUnit(fields);
    if (outcome.ok) {
      showSuccess('Unit added');
      navigation.replace('UnitDetail', { unitId: outcome.result });
    }
    return outcome;
  }

  return (
    <FormScreen form={form} title={unit ? 'Edit unit' : 'Add unit'} onSubmit={saveUnit}>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoFocus={!unit}
      />
      <TextField
        control={control}
        name="addressLabel"
        label="Address label (optional)"
        autoCapitalize="words"
      />
      <ChoiceField
        control={control}
        name="currency"
        label="Currency"
        hint={isCurrencyLocked ? 'Fixed, because this unit has payments or expenses.' : undefined}
        options={CURRENCY_OPTIONS.filter(({ value }) => !isCurrencyLocked || value === currency)}
      />
      <AmountField
        control={control}
        name="monthlyRentMinor"
        label="Monthly rent"
        currency={currency}
        hint={unit ? EDITED_RENT_HINT : NEW_RENT_HINTS[currency]}
      />
      <TextField
        control={control}
        name="dueDay"
        label="Rent due day"
        inputMode="numeric"
        hint={
          unit
            ? 'Applies to charges added from now on.'
            : `The day of the month, 1 to ${MAX_DUE_DAY}.`
        }
      />
    </FormScreen>
  );
}
