import { AppBar } from './AppBar.js';
import { ModalWindow } from './ModalWindow.js';
import { Screen } from './Screen.js';

/** A screen-sized modal. With a `title` it has an app bar with a Close button. */
export function FullScreenModal({ isVisible, title, trailing, onClose, children }) {
  return (
    <ModalWindow isVisible={isVisible} animationType="slide" onClose={onClose}>
      <Screen>
        {Boolean(title) && (
          <AppBar title={title} leading="close" onLeadingPress={onClose} trailing={trailing} />
        )}
        {children}
      </Screen>
    </ModalWindow>
  );
}
