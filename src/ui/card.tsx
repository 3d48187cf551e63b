import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, type Space, useTheme } from './theme';

export function Card({ gap = 'sm', children }: { gap?: Space; children: ReactNode }): ReactNode {
  return (
    <CardSegment isFirst isLast>
      <View style={[styles.content, { gap: SPACE[gap] }]}>{children}</View>
    </CardSegment>
  );
}

/** A card of rows with dividers. For an unbounded row count, use `ListScreen`. */
export function CardList({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, so that a virtualized list can draw the card row by row. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.card, borderColor: colors.line },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg },
  segment: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  last: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
});
