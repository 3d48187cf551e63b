import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline } from './layout';
import { Text } from './text';
import type { Tone } from './theme';

export interface LabelledValue {
  label: string;
  value: string;
  tone?: Tone;
}

/** A label and its value on one line of a `Card`. */
export function DetailRow({ label, value, tone }: LabelledValue): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`}>
      <Inline justify="between" wrap>
        <Text tone="muted">{label}</Text>
        <Text variant="strong" tone={tone} align="right" style={styles.value}>
          {value}
        </Text>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1 },
});
