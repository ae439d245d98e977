import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { darkColors } from '../styles/palette.js';
import { radii, shadows, spacing } from '../styles/tokens.js';
import { getErrorMessage } from '../utilities/errorMessages.js';
import { AppText } from './AppText.js';

const APP_BAR_OFFSET = 64;
const NO_ANIMATION = { type: 'timing', duration: 0 };

function presentToast(type, text, visibilityTime) {
  AccessibilityInfo.announceForAccessibility(text);
  // Deferred so that the host inside a modal that closes in the same event does not receive it.
  setTimeout(() => Toast.show({ type, text1: text, visibilityTime }), 50);
}

export function showToast(text) {
  presentToast('success', text, 2500);
}

/** `error` is an Error, or a sentence that is ready for the user. */
export function showErrorToast(error) {
  presentToast('error', typeof error === 'string' ? error : getErrorMessage(error), 5000);
}

function ToastBody({ icon: Icon, iconColor, text }) {
  if (!text) return null;
  return (
    <View testID="toast" style={styles.toast}>
      <Icon size={20} color={iconColor} />
      <AppText variant="label" color="onPrimary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const TOAST_RENDERERS = {
  success: ({ text1 }) => (
    <ToastBody icon={CircleCheck} iconColor={darkColors.success} text={text1} />
  ),
  error: ({ text1 }) => <ToastBody icon={CircleAlert} iconColor={darkColors.error} text={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return (
    <Toast
      config={TOAST_RENDERERS}
      animationConfig={animationConfig}
      topOffset={insets.top + APP_BAR_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: darkColors.fill,
    ...shadows.floating,
  },
  text: { flexShrink: 1 },
});
