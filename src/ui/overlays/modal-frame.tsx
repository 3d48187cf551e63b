import { type ReactNode, useEffect, useRef } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../text';
import { RADIUS, SPACE, useTheme } from '../theme';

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
  children: ReactNode;
}

export function ModalFrame({
  title,
  visible,
  placement,
  onClose,
  onDismissed,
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
        onPress={onClose}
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
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {children}
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  center: { justifyContent: 'center', padding: SPACE.lg },
  bottom: { justifyContent: 'flex-end', padding: SPACE.sm },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_PANEL_WIDTH,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: { gap: SPACE.md, padding: SPACE.xl, paddingBottom: SPACE.lg },
});
