import type { ComponentRef, ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ContentColumn, OverlaySpacer, ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { SPACE } from './theme';

/** Keeps the focused field and its error message above the keyboard. */
const KEYBOARD_CLEARANCE = 56;

export type ScreenScrollView = ComponentRef<typeof KeyboardAwareScrollView>;

interface ScreenProps extends ScreenFrameProps {
  scrollRef?: Ref<ScreenScrollView>;
  children?: ReactNode;
}

/** Owns safe areas, the keyboard and scrolling, and spaces its children evenly. */
export function Screen({ scrollRef, children, ...frameProps }: ScreenProps): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      >
        <ContentColumn>{children}</ContentColumn>
        <OverlaySpacer hasFloatingButton={Boolean(frameProps.floatingAction)} />
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.sm },
});
