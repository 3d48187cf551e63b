import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { announceMessage } from './announce-message';
import { type Action, Button } from './button';
import { Icon } from './icon';
import {
  CheckIcon,
  CircleAlertIcon,
  type IconComponent,
  InfoIcon,
  TriangleAlertIcon,
} from './icons';
import { Text } from './text';
import { RADIUS, SPACE, type StatusTone, useTheme } from './theme';

/** With less width than this for the message, the actions wrap below it. */
const MIN_MESSAGE_WIDTH = 170;

const TONE_ICONS: Record<StatusTone, IconComponent> = {
  success: CheckIcon,
  warning: TriangleAlertIcon,
  danger: CircleAlertIcon,
  info: InfoIcon,
};

interface NoticeProps {
  message: string;
  /** Without a tone, the notice is a plain card. */
  tone?: StatusTone;
  actions?: readonly Action[];
}

export function Notice({ message, tone, actions = [] }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const backgroundColor = tone ? colors[`${tone}Background`] : colors.card;

  // A phone's screen reader does not speak a view merely because its role is "alert".
  useEffect(() => {
    if (tone === 'danger') announceMessage(message);
  }, [tone, message]);

  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[
        styles.notice,
        { backgroundColor, borderColor: tone ? backgroundColor : colors.line },
      ]}
    >
      <View style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        {tone && <Icon icon={TONE_ICONS[tone]} tone={tone} />}
        <Text variant="small" tone={tone}>
          {message}
        </Text>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="text" size="small" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.lg,
    rowGap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
  },
  message: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACE.md,
  },
  // The targets extend into the surrounding padding instead of widening it.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    columnGap: SPACE.xl,
    marginVertical: -SPACE.md,
  },
});
