import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE, type Space } from './theme';

const FLEX_VALUES = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  between: 'space-between',
} as const;

const GROW_STYLE = { flex: 1 } as const;
const FIT_STYLE = { flexShrink: 1, maxWidth: '100%' } as const;

interface StackProps {
  gap?: Space;
  align?: 'start' | 'center' | 'end' | 'stretch';
  /** Takes the remaining space of its parent. */
  grow?: boolean;
  children: ReactNode;
}

interface InlineProps extends StackProps {
  justify?: 'start' | 'center' | 'end' | 'between';
  wrap?: boolean;
}

export function Stack({ gap = 'md', align = 'stretch', grow, children }: StackProps): ReactNode {
  return (
    <View
      style={{
        ...(grow ? GROW_STYLE : FIT_STYLE),
        gap: SPACE[gap],
        alignItems: FLEX_VALUES[align],
      }}
    >
      {children}
    </View>
  );
}

export function Inline({
  gap = 'sm',
  align = 'center',
  justify = 'start',
  wrap,
  grow,
  children,
}: InlineProps): ReactNode {
  return (
    <View
      style={{
        ...(grow ? GROW_STYLE : FIT_STYLE),
        flexDirection: 'row',
        flexWrap: wrap ? 'wrap' : 'nowrap',
        columnGap: SPACE[gap],
        rowGap: Math.min(SPACE[gap], SPACE.sm),
        alignItems: FLEX_VALUES[align],
        justifyContent: FLEX_VALUES[justify],
      }}
    >
      {children}
    </View>
  );
}
