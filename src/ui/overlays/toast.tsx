import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { announceMessage } from '../announce-message';
import { type Action, Button, IconButton } from '../button';
import { Icon } from '../icon';
import { CheckIcon, CircleAlertIcon, XIcon } from '../icons';
import { Inline } from '../layout';
import { Text } from '../text';
import { FLOATING_SHADOW, RADIUS, SPACE, useTheme } from '../theme';
import { DOUBLE_TAP_WINDOW_MS } from '../use-tap-guard';

const CONFIRMATION_TIMEOUT_MS = 4000;
/** With less width than this for the message, the actions wrap below it. */
const MIN_MESSAGE_WIDTH = 100;

interface ToastContent {
  message: string;
  tone: 'success' | 'error';
  actions: readonly Action[];
}

interface ToastViewProps {
  toast: ToastContent;
  onDismiss: () => void;
}

interface ToastProviderProps {
  toast: ToastContent | null;
  onDismiss: () => void;
  children: ReactNode;
}

const ToastContext = createContext<ToastViewProps | null>(null);

/** Announces `toast` and passes it to the focused screen, which shows it above its own buttons. */
export function ToastProvider({ toast, onDismiss, children }: ToastProviderProps): ReactNode {
  useEffect(() => {
    if (toast) announceMessage(toast.message);
  }, [toast]);

  // An error, or a toast with an action, has no time limit (WCAG 2.2.1).
  useEffect(() => {
    if (toast?.tone !== 'success' || toast.actions.length > 0) return;
    const timer = setTimeout(onDismiss, CONFIRMATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  const viewProps = useMemo(() => toast && { toast, onDismiss }, [toast, onDismiss]);
  return <ToastContext value={viewProps}>{children}</ToastContext>;
}

export function useHasToast(): boolean {
  return use(ToastContext) !== null;
}

export function ToastOutlet({ hidesSuccess }: { hidesSuccess: boolean }): ReactNode {
  const viewProps = use(ToastContext);
  if (viewProps === null || (hidesSuccess && viewProps.toast.tone === 'success')) return null;
  return <ToastView {...viewProps} />;
}

function ToastView({ toast, onDismiss }: ToastViewProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isError = toast.tone === 'error';
  const tone = isError ? 'danger' : 'success';
  const isNew = useIsNew(toast);

  return (
    <View
      role={isError ? 'alert' : 'status'}
      style={[
        styles.toast,
        { backgroundColor: colors[`${tone}Background`], borderColor: colors[tone] },
      ]}
    >
      {/* Two actions need the icon's width to stay beside the message on a small phone. */}
      {toast.actions.length < 2 && (
        <Icon icon={isError ? CircleAlertIcon : CheckIcon} tone={tone} />
      )}
      <View style={styles.content}>
        <Text
          variant="small"
          style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
        >
          {toast.message}
        </Text>
        <Inline gap={fontScale > 1 ? 'xl' : 'sm'} wrap>
          {toast.actions.map((action) => (
            <Button key={action.label} variant="text" size="small" {...action} />
          ))}
        </Inline>
      </View>
      <IconButton label="Dismiss" icon={XIcon} tone="muted" onPress={onDismiss} />
      {/* A toast can appear under the finger; this keeps a double tap from pressing "Undo". */}
      {isNew && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

function useIsNew(toast: ToastContent): boolean {
  const [settledToast, setSettledToast] = useState<ToastContent>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledToast(toast), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return settledToast !== toast;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingLeft: SPACE.sm,
  },
  message: { flexGrow: 1, paddingVertical: SPACE.sm },
});
