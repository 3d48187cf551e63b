import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Text } from './text';
import { TYPOGRAPHY, useTheme } from './theme';

const MIN_LARGE_TITLE_WINDOW_WIDTH = 360;

interface NavigationStyle {
  theme: NavigationTheme;
  /** The navigator's `screenOptions`. */
  screenOptions: NativeStackNavigationOptions;
}

/** For a screen that shows its title in its content, through `ScreenTitle`. */
export const DETAIL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  // Without a title, iOS shows the route's name, and the next screen's back button speaks it.
  title: '',
  headerTitle: () => null,
};

/** For a screen made of `FormScreen`. */
export const FORM_SCREEN_OPTIONS: NativeStackNavigationOptions = { presentation: 'modal' };

/** For the first screen, whose title is large and at the leading edge. */
export function createRootScreenOptions(title: string): NativeStackNavigationOptions {
  const renderTitle = (): ReactNode => <RootTitle title={title} />;
  // iOS centers every title, so there it takes the place of the left button.
  return Platform.OS === 'ios'
    ? { title: '', headerLeft: renderTitle, headerLeftBackgroundVisible: false }
    : { title, headerTitle: renderTitle, headerTitleAlign: 'left' };
}

/** Like the system's own header titles, it has a fixed size: it shares its line with the buttons. */
function RootTitle({ title }: { title: string }): ReactNode {
  const isNarrow = useWindowDimensions().width < MIN_LARGE_TITLE_WINDOW_WIDTH;
  return (
    <Text role="heading" variant={isNarrow ? 'heading' : 'title'} allowFontScaling={false}>
      {title}
    </Text>
  );
}

export function useNavigationStyle(): NavigationStyle {
  const { isDark, colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return useMemo(() => {
    const { fontSize, fontWeight } = TYPOGRAPHY.strong;
    return {
      theme: {
        dark: isDark,
        fonts: DefaultTheme.fonts,
        colors: {
          primary: colors.accent,
          background: colors.background,
          card: colors.background,
          text: colors.text,
          border: colors.line,
          notification: colors.danger,
        },
      },
      screenOptions: {
        animation: isMotionReduced ? 'none' : 'default',
        headerShadowVisible: false,
        // The menu would list the empty titles of the detail screens.
        headerBackButtonMenuEnabled: false,
        headerBackButtonDisplayMode: 'minimal',
        headerTintColor: colors.accent,
        headerTitleAlign: 'center',
        headerTitleStyle: { color: colors.text, fontFamily: 'System', fontSize, fontWeight },
      },
    };
  }, [isDark, colors, isMotionReduced]);
}
