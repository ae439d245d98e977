import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useModalTransition } from '../hooks/useModalTransition.js';
import { AppBar } from './AppBar.js';
import { ModalWindow } from './ModalWindow.js';
import { Screen } from './Screen.js';

/** A screen-sized modal. With a `title` it has an app bar with a Close button. */
export function FullScreenModal({ isVisible, title, onClose, children }) {
  const { height: windowHeight } = useWindowDimensions();
  const { openFraction, isClosing } = useModalTransition(isVisible);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * windowHeight }],
  }));

  return (
    <ModalWindow isVisible={isVisible} isClosing={isClosing} animationType="none" onClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, slideStyle]}>
        <Screen collapsable={false} onAccessibilityEscape={onClose}>
          {Boolean(title) && <AppBar title={title} leading="close" onLeadingPress={onClose} />}
          {children}
        </Screen>
      </Animated.View>
    </ModalWindow>
  );
}
