import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { formatDate } from '../../ledger/dates/date-format';
import { type IsoDate, isIsoDate } from '../../ledger/dates/dates';
import {
  countDueOccurrences,
  getEqualShare,
  getOccurrenceDate,
} from '../../ledger/expenses/expense-rules';
import {
  type ExpenseFormValues,
  type ExpenseInput,
  listShareCandidates,
  listSharingUnitIds,
} from '../../ledger/forms/expense-form';
import { formatCount, REPEAT_INTERVAL_LABELS } from '../../ledger/labels';
import { formatMoney } from '../../ledger/money/money-format';
import { parseAmount } from '../../ledger/money/parse-amount';
import type { RepeatInterval, Unit } from '../../ledger/records';
import { useToday } from '../../state/settings';
import { CheckboxGroupField } from '../../ui/forms/checkbox-group-field';
import { ChoiceField } from '../../ui/forms/choice-field';
import { MoreOptions } from '../../ui/forms/more-options';
import type { LedgerForm } from '../../ui/forms/use-ledger-form';
import { listOptions } from '../../ui/options';
import { useRegion } from '../../ui/ui-provider';

const REPEAT_OPTIONS = listOptions({ never: 'Never', ...REPEAT_INTERVAL_LABELS });

type ExpenseForm = LedgerForm<ExpenseFormValues, ExpenseInput>;

interface ShareFieldProps {
  form: ExpenseForm;
  /** The unit that is chosen in the form. */
  unit: Unit;
  units: readonly Unit[];
}

/** Repeating and sharing, behind "More options". */
export function ExpenseOptions({
  canRepeat,
  ...shareProps
}: ShareFieldProps & { canRepeat: boolean }): ReactNode {
  const { form, unit, units } = shareProps;
  const canShare = listShareCandidates(unit, units).length > 0;
  if (!canRepeat && !canShare) return null;

  return (
    <MoreOptions isInitiallyExpanded={form.getValues('sharedUnitIds').length > 0}>
      {canRepeat && <RepeatField form={form} />}
      {canShare && <ShareField {...shareProps} />}
    </MoreOptions>
  );
}

function RepeatField({ form: { control } }: { form: ExpenseForm }): ReactNode {
  const today = useToday();
  const [date, repeat] = useWatch({ control, name: ['date', 'repeat'] });
  const hint =
    repeat === 'never' || !isIsoDate(date)
      ? 'For a regular bill, such as insurance.'
      : describeRepeat(date, repeat, today);
  return (
    <ChoiceField
      control={control}
      name="repeat"
      label="Repeat"
      hint={hint}
      options={REPEAT_OPTIONS}
    />
  );
}

function describeRepeat(firstDate: IsoDate, interval: RepeatInterval, today: IsoDate): string {
  const dueCount = countDueOccurrences({ firstDate, interval }, today);
  const nextDate = formatDate(getOccurrenceDate({ firstDate, interval }, dueCount));
  return dueCount === 0
    ? `Adds the first expense on ${nextDate}.`
    : `Adds ${formatCount(dueCount, 'expense')} now, and the next on ${nextDate}.`;
}

function ShareField({ form: { control }, unit, units }: ShareFieldProps): ReactNode {
  const region = useRegion();
  const sharedUnitIds = useWatch({ control, name: 'sharedUnitIds' });
  const parsed = parseAmount(useWatch({ control, name: 'amountMinor' }), unit.currency, region);
  const sharingUnitIds = listSharingUnitIds(unit, units, sharedUnitIds);

  function describeShares(): string {
    const shareCount = sharingUnitIds.length;
    if (!parsed.ok || shareCount === 1) return 'Splits the amount equally.';
    const formatShare = (index: number): string =>
      formatMoney(getEqualShare(parsed.amountMinor, shareCount, index), unit.currency, region);
    return formatShare(0) === formatShare(1)
      ? `${formatShare(0)} for each of ${shareCount} units.`
      : `${formatShare(1)} each, and ${formatShare(0)} for ${unit.name}.`;
  }

  return (
    <CheckboxGroupField
      control={control}
      name="sharedUnitIds"
      label="Share with"
      hint={describeShares()}
      options={listShareCandidates(unit, units).map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}
