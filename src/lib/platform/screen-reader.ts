import { AccessibilityInfo } from 'react-native';

export function speak(sentence: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(sentence, { queue: true });
}
