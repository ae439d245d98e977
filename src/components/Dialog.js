import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useTheme } from '../styles/theme.js';
import { radii, shadows, spacing } from '../styles/tokens.js';
import { AppText } from './AppText.js';

const FADE_DURATION_MS = 240;

/** A card over its whole window. `children` are its buttons. */
export function Dialog({ title, message, onDismiss, children }) {
  const { colors } = useTheme();
  const textsRef = useRef(null);
  const [isOpening, setIsOpening] = useState(true);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  useLayoutEffect(() => {
    const timer = setTimeout(() => {
      setIsOpening(false);
      // A screen reader cannot focus a view that is still transparent.
      AccessibilityInfo.sendAccessibilityEvent(textsRef.current, 'focus');
    }, FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Animated.View
      aria-modal
      onAccessibilityEscape={onDismiss}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.scrim }]}
    >
      <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={onDismiss} />
      <Animated.View
        role="alertdialog"
        testID="confirm dialog"
        entering={FadeInDown.duration(FADE_DURATION_MS)}
        style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <ScrollView alwaysBounceVertical={false} style={styles.scroller}>
          <View ref={textsRef} accessible style={styles.texts}>
            <AppText role="heading" variant="bar">
              {title}
            </AppText>
            <AppText color="textSecondary">{message}</AppText>
          </View>
        </ScrollView>
        {children}
      </Animated.View>
      {/* Keeps the second tap of a double tap from closing the dialog that the first opened. */}
      {isOpening && (
        <View testID="touch blocker" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '100%',
    gap: spacing.sm,
    padding: 20,
    borderWidth: 1,
    borderRadius: radii.sheet,
    ...shadows.floating,
  },
  scroller: { flexGrow: 0, marginBottom: spacing.sm },
  texts: { gap: spacing.sm },
});
