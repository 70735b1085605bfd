import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { isKind, messageOf } from '@/api/ApiError';

export function showBanner(message: string): void {
  showMessage({ message, duration: 4000 });
  AccessibilityInfo.announceForAccessibility(message);
}

/** For a failure that has no place of its own on the screen. */
export function showFailure(error: unknown): void {
  if (!isKind(error, 'canceled')) {
    showBanner(messageOf(error));
  }
}
