import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { IconComponent } from './icons';
import { type Tone, useTheme } from './theme';

const ICON_SIZES = { xs: 13, sm: 16, md: 20, lg: 22, xl: 28 } as const;
/** An icon grows with the text beside it, as long as it fits a target of the minimum size. */
const MAX_ICON_SCALE = 1.4;

interface IconProps {
  icon: IconComponent;
  size?: keyof typeof ICON_SIZES;
  tone?: Tone;
}

/** Decorative: the surrounding text or control carries the accessible name. */
export function Icon({ icon: Glyph, size = 'md', tone = 'accent' }: IconProps): ReactNode {
  const { colors } = useTheme();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_ICON_SCALE);
  return (
    <View aria-hidden>
      <Glyph size={ICON_SIZES[size] * scale} color={colors[tone]} />
    </View>
  );
}
