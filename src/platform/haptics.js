import * as Haptics from 'expo-haptics';

// A device without a vibration motor rejects, and nothing depends on the buzz.
const ignore = () => {};

export const feelFlip = () => Haptics.selectionAsync().catch(ignore);

export const feelAnswer = (correct) =>
  Haptics.notificationAsync(
    correct ? Haptics.NotificationFeedbackType.Success : Haptics.NotificationFeedbackType.Warning,
  ).catch(ignore);
