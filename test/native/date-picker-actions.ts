import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

export function getOpenPickerProps() {
  const picker = Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  return picker.mock.lastCall[0];
}

export async function confirmPickedDate(instant: Date) {
  await act(() => getOpenPickerProps().onValueChange({}, instant));
  if (Platform.OS === 'ios') await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

export async function cancelPicker() {
  if (Platform.OS === 'ios') await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  else await act(() => getOpenPickerProps().onDismiss());
}
