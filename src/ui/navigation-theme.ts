import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { TYPOGRAPHY, useTheme } from './theme';

interface NavigationStyle {
  theme: NavigationTheme;
  /** The navigator's `screenOptions`. */
  screenOptions: NativeStackNavigationOptions;
  /** The large leading title of the first screen. */
  rootScreenOptions: NativeStackNavigationOptions;
}

/** For a screen that shows its title in its content, through `ScreenTitle`. */
export const DETAIL_SCREEN_OPTIONS: NativeStackNavigationOptions = { headerTitle: () => null };

/** For a screen made of `FormScreen`. */
export const FORM_SCREEN_OPTIONS: NativeStackNavigationOptions = { presentation: 'modal' };

export function useNavigationStyle(): NavigationStyle {
  const { isDark, colors } = useTheme();

  return useMemo(() => {
    const { strong, title } = TYPOGRAPHY;
    const titleStyle = { color: colors.text, fontFamily: 'System' };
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
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        headerTintColor: colors.accent,
        headerTitleAlign: 'center',
        headerTitleStyle: {
          ...titleStyle,
          fontSize: strong.fontSize,
          fontWeight: strong.fontWeight,
        },
      },
      rootScreenOptions: {
        headerTitleAlign: 'left',
        headerTitleStyle: { ...titleStyle, fontSize: title.fontSize, fontWeight: title.fontWeight },
      },
    };
  }, [isDark, colors]);
}
