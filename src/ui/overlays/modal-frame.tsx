import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../button';
import { Text } from '../text';
import { MIN_TARGET_SIZE, RADIUS, SPACE, useTheme } from '../theme';
import { useScrollToInput } from './use-scroll-to-input';

const MAX_PANEL_WIDTH = 440;

export interface ModalProps {
  title: string;
  visible: boolean;
  /** Called for the backdrop and Android's back button. It must set `visible` to false. */
  onClose: () => void;
}

interface ModalFrameProps extends ModalProps {
  placement: 'center' | 'bottom';
  /** Until this is called, iOS cannot present another modal or a share sheet. */
  onDismissed?: () => void;
  /** The button that closes the modal. It stays in view while the content scrolls. */
  cancelLabel?: string;
  children: ReactNode;
}

export function ModalFrame({
  title,
  visible,
  placement,
  onClose,
  onDismissed,
  cancelLabel = 'Cancel',
  children,
}: ModalFrameProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const wasVisibleRef = useRef(visible);

  // Modal never calls `onDismiss` on Android.
  useEffect(() => {
    const hasClosed = wasVisibleRef.current && !visible;
    wasVisibleRef.current = visible;
    if (hasClosed && Platform.OS === 'android') onDismissed?.();
  }, [visible, onDismissed]);

  return (
    <Modal
      aria-label={title}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        // A tap that is meant to close the keyboard must not discard what was typed.
        onPress={() => (KeyboardController.isVisible() ? Keyboard.dismiss() : onClose())}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          style={[
            styles.container,
            styles[placement],
            { marginTop: insets.top, marginBottom: insets.bottom },
          ]}
        >
          <View
            onAccessibilityEscape={onClose}
            style={[styles.panel, { backgroundColor: colors.card, borderColor: colors.line }]}
          >
            <PanelContent title={title}>{children}</PanelContent>
            <View style={styles.footer}>
              <Button variant="text" label={cancelLabel} onPress={onClose} />
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

function PanelContent({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { scrollRef, contentRef } = useScrollToInput();
  return (
    <ScrollView ref={scrollRef} alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  center: { justifyContent: 'center', padding: SPACE.lg },
  bottom: { justifyContent: 'flex-end', padding: SPACE.sm, paddingTop: MIN_TARGET_SIZE },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: { gap: SPACE.md, padding: SPACE.xl, paddingBottom: 0 },
  footer: { paddingHorizontal: SPACE.xl, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
});
