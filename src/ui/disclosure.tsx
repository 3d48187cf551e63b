import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { ChevronDownIcon, ChevronUpIcon } from './icons';
import { Inline } from './layout';
import { Text } from './text';
import { SPACE } from './theme';
import { Touchable } from './touchable';

interface DisclosureProps {
  label: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
  /** "row" is a row of a card; "link" stands alone. */
  variant?: 'row' | 'link';
}

/** The toggle alone: the caller renders the content, which may be rows of a virtualized list. */
export function Disclosure({
  label,
  isExpanded,
  onChange,
  variant = 'row',
}: DisclosureProps): ReactNode {
  const isRow = variant === 'row';
  const tone = isRow ? 'muted' : 'accent';
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={isRow && styles.row}
    >
      <Inline gap="xs" justify={isRow ? 'between' : 'start'}>
        <Text variant={isRow ? 'small' : 'smallStrong'} tone={tone}>
          {label}
        </Text>
        <Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} size="sm" tone={tone} />
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg },
});
