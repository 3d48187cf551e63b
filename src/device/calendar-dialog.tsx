import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, TouchableOpacity, View } from 'react-native';

import type { DatePickerProps } from '../ports/date-picker';

interface CalendarDialogProps {
  initialInstant: Date;
  colors: DatePickerProps['colors'];
  onConfirm: (instant: Date) => void;
  onCancel: () => void;
}

/**
 * iOS has a calendar view but no dialog. The view reports every turn of its month and year wheels
 * and no tap on the preselected day, so the choice needs a "Done" button.
 */
export function CalendarDialog({
  initialInstant,
  colors,
  onConfirm,
  onCancel,
}: CalendarDialogProps): ReactNode {
  const [instant, setInstant] = useState(initialInstant);
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
        onAccessibilityEscape={onCancel}
      >
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View style={[styles.card, { backgroundColor: colors.card }]}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={instant}
            accentColor={colors.accent}
            onValueChange={(_event, pickedInstant) => setInstant(pickedInstant)}
          />
          <View style={styles.buttons}>
            <DialogButton label="Cancel" color={colors.accent} onPress={onCancel} />
            <DialogButton label="Done" color={colors.accent} onPress={() => onConfirm(instant)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

interface DialogButtonProps {
  label: string;
  color: string;
  onPress: () => void;
}

function DialogButton({ label, color, onPress }: DialogButtonProps): ReactNode {
  return (
    <TouchableOpacity accessibilityRole="button" style={styles.button} onPress={onPress}>
      <Text style={[styles.buttonLabel, { color }]}>{label}</Text>
    </TouchableOpacity>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: { borderRadius: 16 },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
  button: { padding: 16 },
  buttonLabel: { fontSize: 17, fontWeight: '600' },
});
