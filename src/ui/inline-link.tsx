import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from './button';
import { Icon } from './icon';
import { ChevronRightIcon, type IconComponent } from './icons';
import { Inline } from './layout';
import { Text } from './text';
import { SPACE, type Tone } from './theme';
import { Touchable } from './touchable';

interface InlineLinkProps extends Action {
  tone?: Tone;
  icon?: IconComponent;
  accessibilityLabel?: string;
}

/** A line of text with a chevron, such as "3 overdue charges". */
export function InlineLink({
  label,
  tone = 'accent',
  icon = ChevronRightIcon,
  accessibilityLabel = label,
  onPress,
}: InlineLinkProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.link}>
      <Inline gap="xs" justify="between">
        <Text variant="smallStrong" tone={tone}>
          {label}
        </Text>
        <Icon icon={icon} size="sm" tone={tone} />
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The target extends into the surrounding gaps instead of widening them.
  link: { marginVertical: -SPACE.sm },
});
