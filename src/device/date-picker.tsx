import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';

import { formatDate } from '../ledger/dates/date-format';
import { getLocalDate, getLocalInstant, isIsoDate, type IsoDate } from '../ledger/dates/dates';
import type { DatePickerProps } from '../ports/date-picker';
import { CalendarDialog } from './calendar-dialog';

export function NativeDatePicker({
  label,
  value,
  initialDate,
  colors,
  onChange,
  onBlur,
  children,
}: DatePickerProps): ReactNode {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const selectedInstant = toLocalNoon(isIsoDate(value) ? value : initialDate);

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode: 'date',
        value: selectedInstant,
        onValueChange: (_event, instant) => confirmDate(instant),
        onDismiss: closePicker,
      });
    } else {
      setIsCalendarOpen(true);
    }
  }

  function confirmDate(instant: Date): void {
    onChange(getLocalDate(instant));
    closePicker();
  }

  function closePicker(): void {
    setIsCalendarOpen(false);
    onBlur();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={isIsoDate(value) ? formatDate(value) : 'No date chosen'}
        onPress={openPicker}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      {isCalendarOpen && (
        <CalendarDialog
          initialInstant={selectedInstant}
          colors={colors}
          onConfirm={confirmDate}
          onCancel={closePicker}
        />
      )}
    </>
  );
}

/** The pickers work in local time, and a daylight saving change can skip midnight but not noon. */
function toLocalNoon(date: IsoDate): Date {
  return getLocalInstant(date, 12);
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
