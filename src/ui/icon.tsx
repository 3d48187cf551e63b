import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconComponent } from './icons';
import { type Tone, useTheme } from './theme';

const ICON_SIZES = { xs: 13, sm: 16, md: 20, lg: 22, xl: 28 } as const;

interface IconProps {
  icon: IconComponent;
  size?: keyof typeof ICON_SIZES;
  tone?: Tone;
}

/** Decorative: the surrounding text or control carries the accessible name. */
export function Icon({ icon: Glyph, size = 'md', tone = 'accent' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={ICON_SIZES[size]} color={colors[tone]} />
    </View>
  );
}
