import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './button';
import { Text } from './text';
import { SPACE } from './theme';
import { Touchable } from './touchable';

/** The native header has a fixed height, which larger text would overflow. */
const MAX_HEADER_FONT_SCALE = 1.4;

interface HeaderButtonsProps {
  side?: 'left' | 'right';
  children: ReactNode;
}

/** Renders `children` in the native header of the enclosing screen. */
export function HeaderButtons({ side = 'right', children }: HeaderButtonsProps): null {
  const navigation = useNavigation();
  const optionName = side === 'left' ? 'headerLeft' : 'headerRight';

  useLayoutEffect(() => {
    navigation.setOptions({ [optionName]: () => <View style={styles.buttons}>{children}</View> });
  }, [navigation, optionName, children]);

  useLayoutEffect(() => {
    return () => navigation.setOptions({ [optionName]: undefined });
  }, [navigation, optionName]);

  return null;
}

export function HeaderTextButton({
  label,
  isPrimary,
  onPress,
}: Action & { isPrimary?: boolean }): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.textButton}>
      <Text
        variant={isPrimary ? 'strong' : 'body'}
        tone="accent"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.xs },
  textButton: { paddingHorizontal: SPACE.md },
});
