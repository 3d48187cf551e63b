import { type ReactNode, use } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  type ChargeAssessment,
  type ChargeFigures,
  formatChargeStatus,
} from '../ledger/charges/charge-status';
import { Icon } from './icon';
import type { IconComponent } from './icons';
import { Inline, Stack } from './layout';
import { StatusChip } from './status-chip';
import { SwipeContext } from './swipe-context';
import { Text } from './text';
import { SPACE, type Tone } from './theme';
import { Touchable } from './touchable';

/** With less width than this for the title, the value wraps below it. */
const MIN_TITLE_WIDTH = 96;

interface RowSummaryProps {
  title: string;
  titleTone?: Tone;
  subtitle?: string | null;
  /** Usually an amount. */
  value?: string;
  valueTone?: Tone;
  /** Shows this charge's status below `value`. */
  charge?: (ChargeFigures & ChargeAssessment) | null;
  /** Non-interactive content below `value`. */
  trailing?: ReactNode;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
}

interface ListRowProps extends RowSummaryProps {
  onPress?: () => void;
  /** Defaults to the row's text, in reading order. */
  accessibilityLabel?: string;
  /** Non-interactive content below the summary. */
  children?: ReactNode;
  /** A control beside the pressable area. */
  control?: ReactNode;
  /** Content below the pressable area; it may hold controls. */
  footer?: ReactNode;
}

export function ListRow({
  onPress,
  accessibilityLabel,
  children,
  control,
  footer,
  ...summary
}: ListRowProps): ReactNode {
  const swipe = use(SwipeContext);
  const hasCustomContent = Boolean(children) || Boolean(summary.trailing);
  const label = accessibilityLabel ?? (hasCustomContent ? undefined : describeRow(summary));
  const bodyStyle = [styles.body, footer ? styles.bodyAboveFooter : null];
  const body = (
    <>
      <RowSummary {...summary} />
      {children}
    </>
  );

  return (
    <View>
      <Inline gap="none">
        {onPress ? (
          <Touchable
            aria-label={label}
            accessibilityActions={
              swipe ? [{ name: swipe.action.label, label: swipe.action.label }] : undefined
            }
            onAccessibilityAction={() => swipe?.action.onPress()}
            // Releasing a mouse after a swipe also reports a press.
            onPress={() => {
              if (!swipe?.isSwiped) onPress();
            }}
            style={bodyStyle}
          >
            {body}
          </Touchable>
        ) : (
          <View accessible role="group" aria-label={label} style={bodyStyle}>
            {body}
          </View>
        )}
        {control ? <View style={styles.control}>{control}</View> : null}
      </Inline>
      {footer ? (
        // Extends the touch target only, so that the footer's controls stay separately accessible.
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onPress?.()}
          style={styles.footer}
        >
          {footer}
        </Pressable>
      ) : null}
    </View>
  );
}

function RowSummary({
  title,
  titleTone,
  subtitle,
  value,
  valueTone,
  charge,
  trailing,
  icon,
  trailingIcon,
}: RowSummaryProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Inline gap="md">
      {icon && <Icon icon={icon} tone={titleTone} />}
      <Inline justify="end" grow wrap>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Text variant="strong" tone={titleTone}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value || charge || trailing ? (
          <Stack gap="xxs" align="end">
            {value ? (
              <Text variant="strong" tone={valueTone}>
                {value}
              </Text>
            ) : null}
            {charge && <StatusChip charge={charge} />}
            {trailing}
          </Stack>
        ) : null}
      </Inline>
      {trailingIcon && <Icon icon={trailingIcon} tone={titleTone} />}
    </Inline>
  );
}

function describeRow({ title, subtitle, value, charge }: RowSummaryProps): string {
  return [title, subtitle, value, charge && formatChargeStatus(charge)]
    .filter(Boolean)
    .join(', ')
    .replaceAll('\n', ', ');
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  bodyAboveFooter: { paddingBottom: SPACE.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
  control: { maxWidth: '50%', paddingRight: SPACE.md },
  footer: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
