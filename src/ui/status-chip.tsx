import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type ChargeAssessment,
  type ChargeFigures,
  formatChargeStatus,
} from '../ledger/charges/charge-status';
import { Icon } from './icon';
import { CheckIcon, CircleAlertIcon, ClockIcon, ContrastIcon, type IconComponent } from './icons';
import { Text } from './text';
import { RADIUS, SPACE, STATUS_TONES, type StatusTone, useTheme } from './theme';

const TONE_ICONS: Record<StatusTone, IconComponent> = {
  success: CheckIcon,
  warning: ContrastIcon,
  danger: CircleAlertIcon,
  info: ClockIcon,
};

interface ChipProps {
  label: string;
  tone: StatusTone;
}

export function Chip({ label, tone }: ChipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Background`] }]}>
      <Icon icon={TONE_ICONS[tone]} size="xs" tone={tone} />
      <Text variant="chip" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export function StatusChip({ charge }: { charge: ChargeFigures & ChargeAssessment }): ReactNode {
  return <Chip label={formatChargeStatus(charge)} tone={STATUS_TONES[charge.status]} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.full,
  },
});
