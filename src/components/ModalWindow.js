import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConfirmDialogHost } from './ConfirmDialog.js';
import { ToastHost } from './Toasts.js';

/** A modal is a separate native window, so it needs its own gesture root, dialogs and toasts. */
export function ModalWindow({ isVisible, isClosing = false, animationType, onClose, children }) {
  return (
    <Modal
      visible={isVisible || isClosing}
      animationType={animationType}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        {children}
        {isVisible && <ConfirmDialogHost />}
        {isVisible && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
