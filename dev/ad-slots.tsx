import { useEffect, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { AdSlot, AdSlotProps } from '../src/ports/ad-slot';

/** `mode` is "visible" or "failing"; any other value selects the no-op slot. */
export function getAdSlot(mode: string | undefined): AdSlot {
  if (mode === 'visible') return VisibleAdSlot;
  if (mode === 'failing') return FailingAdSlot;
  return NoOpAdSlot;
}

function NoOpAdSlot(): ReactNode {
  return null;
}

function VisibleAdSlot(): ReactNode {
  return (
    <View style={styles.banner}>
      <Text style={styles.label}>Test ad</Text>
    </View>
  );
}

function FailingAdSlot({ onError }: AdSlotProps): ReactNode {
  useEffect(() => {
    onError();
  }, [onError]);
  return <VisibleAdSlot />;
}

const styles = StyleSheet.create({
  banner: { height: 50, alignItems: 'center', justifyContent: 'center', backgroundColor: '#444' },
  label: { color: '#fff' },
});
