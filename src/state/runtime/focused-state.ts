import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useRef, useSyncExternalStore } from 'react';
import { subscribeKey } from 'valtio/utils';

import { type RuntimeState, useRuntime } from './runtime';

/**
 * Follows one field of the app state while the caller's screen has the focus. A screen out of
 * view keeps the last value, so it neither renders nor queries until it is focused again.
 */
export function useFocusedState<Key extends keyof RuntimeState>(key: Key): RuntimeState[Key] {
  const { state } = useRuntime();
  const navigation = use(NavigationContext);
  const valueRef = useRef(state[key]);

  const subscribe = useCallback(
    (notify: () => void) => {
      const unsubscribeFromState = subscribeKey(state, key, notify, true);
      const unsubscribeFromFocus = navigation?.addListener('focus', notify);
      return () => {
        unsubscribeFromState();
        unsubscribeFromFocus?.();
      };
    },
    [state, key, navigation],
  );

  return useSyncExternalStore(subscribe, () => {
    if (navigation?.isFocused() ?? true) valueRef.current = state[key];
    return valueRef.current;
  });
}
