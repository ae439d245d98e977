import { useEffect, useImperativeHandle, useState } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useTheme } from '../styles/theme.js';
import { radii, shadows, spacing } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';

// The app and each open modal have a host. The last one mounted is the topmost.
const hostSetters = [];

/**
 * Resolves to whether the user confirmed. `options` is
 * `{ title, message, confirmLabel, cancelLabel?, isDestructive? }`.
 */
export function requestConfirmation(options) {
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(`${options.title} ${options.message}`);
  return new Promise((resolve) => hostSetters.at(-1)({ ...options, resolve }));
}

function ConfirmDialog({ ref, request, onAnswer }) {
  const { colors } = useTheme();
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = request;

  useImperativeHandle(ref, () => ({ cancel: () => onAnswer(false) }));

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onAnswer(false);
      return true;
    });
    return () => subscription.remove();
  }, [onAnswer]);

  return (
    <Animated.View
      aria-modal
      onAccessibilityEscape={() => onAnswer(false)}
      entering={FadeIn.duration(150)}
      style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.scrim }]}
    >
      <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={() => onAnswer(false)} />
      <View
        role="alertdialog"
        testID="confirm dialog"
        style={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <AppText role="heading" variant="bar">
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
      </View>
    </Animated.View>
  );
}

/** `dialogRef` holds `{ cancel }` while a dialog is open. */
export function ConfirmDialogHost({ dialogRef }) {
  const [request, setRequest] = useState(null);

  useEffect(() => {
    hostSetters.push(setRequest);
    return () => hostSetters.splice(hostSetters.indexOf(setRequest), 1);
  }, []);

  // A request that is replaced or unmounted before an answer counts as cancelled.
  useEffect(() => () => request?.resolve(false), [request]);

  function answerRequest(isConfirmed) {
    request.resolve(isConfirmed);
    setRequest(null);
  }

  return request && <ConfirmDialog ref={dialogRef} request={request} onAnswer={answerRequest} />;
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: spacing.sm,
    padding: 20,
    borderRadius: radii.photo + 4,
    ...shadows.floating,
  },
  message: { marginBottom: spacing.sm },
});
