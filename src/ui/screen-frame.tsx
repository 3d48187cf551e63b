import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from './button';
import { FloatingButton } from './floating-button';
import { QuestionOutlet } from './overlays/question';
import { ToastOutlet } from './overlays/toast';
import { CONTROL_HEIGHT, MAX_CONTENT_WIDTH, SPACE, useTheme } from './theme';

const TOAST_CLEARANCE = 112;
const FLOATING_BUTTON_CLEARANCE = CONTROL_HEIGHT + SPACE.md;

const COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACE.lg,
} as const satisfies ViewStyle;

export interface ScreenFrameProps {
  /** Fixed below the scrolling content; usually the screen's main button. */
  footer?: ReactNode;
  /** Adds a record, from a button that floats over the content. */
  floatingAction?: Action;
  /** Fixed at the bottom edge without padding, so that it can collapse to zero height. */
  banner?: ReactNode;
  /** For a screen on which the "Undo" of an earlier action could remove the record in view. */
  hidesSuccessToast?: boolean;
}

/** The fixed parts that `Screen` and `ListScreen` share. */
export function ScreenFrame({
  footer,
  floatingAction,
  banner,
  hidesSuccessToast = false,
  children,
}: ScreenFrameProps & { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The recovery and crash screens render outside the navigator, without a header.
  const isInNavigator = use(NavigationContext) !== undefined;
  const outlets = (
    <>
      <ToastOutlet hidesSuccess={hidesSuccessToast} />
      <QuestionOutlet />
    </>
  );

  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: isInNavigator ? 0 : insets.top + SPACE.lg,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View style={styles.body}>
        {children}
        <View style={[COLUMN_STYLE, styles.overlay]}>
          {floatingAction && <FloatingButton {...floatingAction} />}
          {isInNavigator ? <FocusedOnly>{outlets}</FocusedOnly> : outlets}
        </View>
      </View>
      {footer ? (
        <View style={[styles.footerBar, { borderColor: colors.line }]}>
          <View style={[COLUMN_STYLE, styles.footer]}>{footer}</View>
        </View>
      ) : null}
      {banner}
    </View>
  );
}

/** Centers its content, at most `MAX_CONTENT_WIDTH` wide, between the screen's margins. */
export function ContentColumn({ children }: { children: ReactNode }): ReactNode {
  return <View style={[COLUMN_STYLE, styles.content]}>{children}</View>;
}

/** Ends scrolling content, so that its last row can scroll clear of the toast and the button. */
export function OverlaySpacer({ hasFloatingButton }: { hasFloatingButton: boolean }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const height = TOAST_CLEARANCE + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0);
  return <View style={{ height: height * fontScale }} />;
}

function FocusedOnly({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? children : null;
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: SPACE.md },
  overlay: { position: 'absolute', bottom: SPACE.lg, gap: SPACE.md, pointerEvents: 'box-none' },
  footerBar: { borderTopWidth: StyleSheet.hairlineWidth },
  footer: { gap: SPACE.sm, paddingTop: SPACE.md, paddingBottom: SPACE.lg },
});
