import { AccessibilityInfo, Platform } from 'react-native';

/** Has the phone's screen reader speak `message`. By default VoiceOver would cut off its current speech. */
export function queueAnnouncement(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
