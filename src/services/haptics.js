import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const { AndroidHaptics, ImpactFeedbackStyle, NotificationFeedbackType } = Haptics;

/** On Android the iOS-style functions run the vibrator, even when touch feedback is turned off. */
function playFeedback(androidType, playIosFeedback) {
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(androidType)
    : playIosFeedback();
}

// These Android types exist in every version; a newer one, such as Confirm, throws where it is missing.
export const haptics = {
  playImpact: () =>
    playFeedback(AndroidHaptics.Virtual_Key, () => Haptics.impactAsync(ImpactFeedbackStyle.Light)),
  playSelection: () => playFeedback(AndroidHaptics.Clock_Tick, Haptics.selectionAsync),
  playSuccess: () =>
    playFeedback(AndroidHaptics.Long_Press, () =>
      Haptics.notificationAsync(NotificationFeedbackType.Success),
    ),
};
