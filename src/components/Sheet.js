import X from 'lucide-react-native/icons/x';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useModalTransition } from '../hooks/useModalTransition.js';
import { useTheme } from '../styles/theme.js';
import { radii, spacing } from '../styles/tokens.js';
import { IconButton } from './IconButton.js';
import { ModalWindow } from './ModalWindow.js';
import { SectionTitle } from './SectionTitle.js';

const DISMISS_DRAG_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/**
 * A bottom sheet as tall as its content. Long content supplies its own scroll view with
 * `flexGrow: 0`: on a phone, a child that can grow makes the sheet as tall as the screen.
 *
 * `onOpened` runs when it has slid in. Focus a field there: on Android, `autoFocus` requests the
 * keyboard before the sheet's window has the focus, and no keyboard appears.
 */
export function Sheet({ isVisible, title, onOpened, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { openFraction, isClosing } = useModalTransition(isVisible, onOpened);
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const shouldClose = translationY > DISMISS_DRAG_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (shouldClose) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() + (1 - openFraction.get()) * windowHeight }],
  }));
  const panelStyle = {
    marginTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom + spacing.lg,
    backgroundColor: colors.surface,
  };

  return (
    <ModalWindow isVisible={isVisible} isClosing={isClosing} animationType="none" onClose={onClose}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, backdropStyle]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={onClose} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, panelStyle, slideStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={[styles.handle, { backgroundColor: colors.track }]} />
              <SectionTitle
                style={styles.header}
                trailing={<IconButton icon={X} label="Close" onPress={onClose} />}
              >
                {title}
              </SectionTitle>
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  panel: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
  },
  header: { marginRight: -10, marginBottom: spacing.xs },
});
