import { useReducedMotion } from 'react-native-reanimated';
import { AppBar } from './AppBar.js';
import { ModalWindow } from './ModalWindow.js';
import { Screen } from './Screen.js';

/** A screen-sized modal. With a `title` it has an app bar with a Close button. */
export function FullScreenModal({ isVisible, title, onClose, children }) {
  const animationType = useReducedMotion() ? 'fade' : 'slide';
  return (
    <ModalWindow isVisible={isVisible} animationType={animationType} onClose={onClose}>
      <Screen collapsable={false} onAccessibilityEscape={onClose}>
        {Boolean(title) && <AppBar title={title} leading="close" onLeadingPress={onClose} />}
        {children}
      </Screen>
    </ModalWindow>
  );
}
