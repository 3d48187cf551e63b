import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatDate } from '../../ledger/dates/date-format';
import { isIsoDate, type IsoDate } from '../../ledger/dates/dates';
import { CalendarIcon } from '../icons';
import { useTheme } from '../theme';
import { useUiEnvironment } from '../ui-provider';
import { FieldFrame, PickerBox } from './field-frame';
import { type FieldBinding, type FieldText, type InputState, useField } from './use-field';

/** Holds `YYYY-MM-DD`, or "" while no date is chosen. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...text
}: FieldBinding<Values, Output> & FieldText): ReactNode {
  const field = useField<string, Values, Output>({ control, name });
  return <DateInput {...text} {...field} />;
}

export function DateInput({
  label,
  hint,
  value,
  error,
  onChange,
  onBlur,
}: FieldText & InputState<string>): ReactNode {
  const { today, DatePicker } = useUiEnvironment();
  const { colors } = useTheme();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <DatePicker
        label={label}
        value={value}
        initialDate={today}
        colors={colors}
        onChange={onChange}
        onBlur={() => onBlur?.()}
      >
        <PickerBox
          text={describeDate(value, today)}
          icon={CalendarIcon}
          isEmpty={value === ''}
          isInvalid={error !== undefined}
        />
      </DatePicker>
    </FieldFrame>
  );
}

function describeDate(value: string, today: IsoDate): string {
  if (!isIsoDate(value)) return value || 'Choose a date';
  return value === today ? `Today, ${formatDate(value)}` : formatDate(value);
}
