import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { ModalFrame } from './modal-frame';

async function pressBackdrop({ isKeyboardVisible }) {
  const onClose = jest.fn();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  KeyboardController.isVisible.mockReturnValue(isKeyboardVisible);
  await render(<ModalFrame title="Title" placement="center" visible onClose={onClose} />);

  const [backdrop] = screen.container.queryAll(({ props }) => props.accessible === false);
  await fireEvent.press(backdrop);
  return { onClose, dismissKeyboard };
}

test('a tap on the backdrop closes the modal', async () => {
  const { onClose } = await pressBackdrop({ isKeyboardVisible: false });

  expect(onClose).toHaveBeenCalled();
});

test('a tap on the backdrop closes only the keyboard while that is open', async () => {
  const { onClose, dismissKeyboard } = await pressBackdrop({ isKeyboardVisible: true });

  expect(dismissKeyboard).toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});
