import { proxy, ref } from 'valtio';

import { runWhenUndoExpires } from './undo-expiry';

const createUndoAction = () => ({ label: 'Undo', onPress: jest.fn() });

async function replaceToast(state, actions) {
  state.toast = ref({ actions });
  // valtio notifies its subscribers in a microtask.
  await Promise.resolve();
}

test('runs the callback immediately when no toast is shown', () => {
  const callback = jest.fn();

  runWhenUndoExpires(proxy({ toast: null }), callback);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('runs the callback once, when another toast replaces the Undo', async () => {
  const state = proxy({ toast: ref({ actions: [createUndoAction()] }) });
  const callback = jest.fn();
  runWhenUndoExpires(state, callback);

  await replaceToast(state, [createUndoAction()]);
  await replaceToast(state, []);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('waits while an error toast offers the same Undo again', async () => {
  const undoAction = createUndoAction();
  const state = proxy({ toast: ref({ actions: [undoAction] }) });
  const callback = jest.fn();
  runWhenUndoExpires(state, callback);

  await replaceToast(state, [undoAction]);

  expect(callback).not.toHaveBeenCalled();
});
