import { fireEvent, render, screen } from '@testing-library/react-native';

import {
  cancelPicker,
  confirmPickedDate,
  getOpenPickerProps,
} from '../../test/native/date-picker-actions';
import { NativeDatePicker } from './date-picker';

const onChange = jest.fn();
const onBlur = jest.fn();

const getField = () => screen.getByRole('button', { name: 'Lease start' });

async function renderField(value) {
  await render(
    <NativeDatePicker
      label="Lease start"
      value={value}
      initialDate="2025-01-31"
      colors={{ accent: 'green', card: 'white', backdrop: 'gray' }}
      onChange={onChange}
      onBlur={onBlur}
    />,
  );
}

async function openPicker(value) {
  await renderField(value);
  await fireEvent.press(getField());
}

test('a screen reader hears the chosen date', async () => {
  await renderField('2025-03-15');

  expect(getField()).toHaveAccessibilityValue({ text: '15 Mar 2025' });
});

test('opens at local noon of the chosen date', async () => {
  await openPicker('2025-03-15');

  expect(getOpenPickerProps().value).toEqual(new Date('2025-03-15T12:00'));
});

test('opens on initialDate while no date is chosen', async () => {
  await openPicker('');

  expect(getOpenPickerProps().value).toEqual(new Date('2025-01-31T12:00'));
});

test.each(['00:00', '23:59'])('reports the local date of an instant at %s', async (time) => {
  await openPicker('');

  await confirmPickedDate(new Date(`2025-07-01T${time}`));

  expect(onChange.mock.calls).toEqual([['2025-07-01']]);
});

test('cancelling leaves the field without a change', async () => {
  await openPicker('2025-03-15');

  await cancelPicker();

  expect(onChange).not.toHaveBeenCalled();
  expect(onBlur).toHaveBeenCalledTimes(1);
});
