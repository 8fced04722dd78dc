import { AccessibilityInfo } from 'react-native';

export const announce = (message) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
