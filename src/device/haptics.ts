import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playHaptic(): void {
  // The feedback is optional, and some devices have no vibrator.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
