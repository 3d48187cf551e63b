import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatDate } from '../../ledger/date-format';
import { type IsoDate, isIsoDate } from '../../ledger/dates';
import { IconButton } from '../button';
import { CalendarIcon, XIcon } from '../icons';
import { Inline, Stack } from '../layout';
import { useTheme } from '../theme';
import { useUiEnvironment } from '../ui-provider';
import { FieldFrame, PickerBox } from './field-frame';
import { type FieldBinding, type FieldText, type InputState, useField } from './use-field';

interface DateOptions extends FieldText {
  /** Offers a button that empties the field, which a date picker cannot do. */
  isClearable?: boolean;
}

/** Holds `YYYY-MM-DD`, or "" while no date is chosen. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...options
}: FieldBinding<Values, Output> & DateOptions): ReactNode {
  const field = useField<string, Values, Output>({ control, name });
  return <DateInput {...options} {...field} />;
}

export function DateInput({
  label,
  hint,
  isClearable,
  value,
  error,
  onChange,
  onBlur,
}: DateOptions & InputState<string>): ReactNode {
  const { today, DatePicker } = useUiEnvironment();
  const { colors } = useTheme();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Inline gap="xs">
        <Stack grow>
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
        </Stack>
        {isClearable && value !== '' && (
          <IconButton
            label={`Clear ${label}`}
            icon={XIcon}
            tone="muted"
            onPress={() => onChange('')}
          />
        )}
      </Inline>
    </FieldFrame>
  );
}

function describeDate(value: string, today: IsoDate): string {
  if (!isIsoDate(value)) return value || 'Choose a date';
  return value === today ? `Today, ${formatDate(value)}` : formatDate(value);
}
