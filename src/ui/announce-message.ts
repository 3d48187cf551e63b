import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message`. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // At the default priority, VoiceOver interrupts it to read the screen that follows a save.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { priority: 'high' });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
