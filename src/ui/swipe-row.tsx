import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Action } from './button';
import { SwipeContext } from './swipe-context';
import { Text } from './text';
import { SPACE, useTheme } from './theme';
import { Touchable } from './touchable';

const ACTION_WIDTH = 108;

interface SwipeRowProps {
  /** Null disables the swipe. */
  action: Action | null;
  /** A `ListRow`, which offers `action` to screen readers. */
  children: ReactNode;
}

export function SwipeRow({ action, children }: SwipeRowProps): ReactNode {
  // Unwrapping a row after its action would remount it, and drop a screen reader's focus.
  const [hadAction] = useState(action !== null);
  return action || hadAction ? <SwipeableRow action={action}>{children}</SwipeableRow> : children;
}

function SwipeableRow({ action, children }: SwipeRowProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isSwiped, setIsSwiped] = useState(false);

  function renderAction(swipeable: SwipeableMethods): ReactNode {
    const runAction = (): void => {
      swipeable.close();
      action?.onPress();
    };
    // The button of a closed row is not mounted, so that it cannot take focus.
    return (
      <View style={{ width: ACTION_WIDTH * fontScale, backgroundColor: colors.accent }}>
        {isSwiped && action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text variant="smallStrong" tone="onAccent" align="center">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      enabled={action !== null}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillOpen={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, swipeable) => renderAction(swipeable)}
    >
      <SwipeContext value={action && { action, isSwiped }}>{children}</SwipeContext>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, paddingHorizontal: SPACE.md },
});
