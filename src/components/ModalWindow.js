import { useRef } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConfirmDialogHost } from './ConfirmDialog.js';
import { ToastHost } from './Toasts.js';

/** A modal is a separate native window, so it needs its own gesture root, dialogs and toasts. */
export function ModalWindow({ isVisible, isClosing = false, animationType, onClose, children }) {
  const dialogRef = useRef(null);

  // Android sends its back button to the open modal, and not to BackHandler.
  function closeTopLayer() {
    if (dialogRef.current) dialogRef.current.cancelRequest();
    else onClose();
  }

  return (
    <Modal
      visible={isVisible || isClosing}
      animationType={animationType}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={closeTopLayer}
    >
      <GestureHandlerRootView style={styles.root}>
        <ConfirmDialogHost isActive={isVisible} dialogRef={dialogRef}>
          {children}
        </ConfirmDialogHost>
        {isVisible && <ToastHost />}
        {/* Receives the second tap of a double tap, so that no control in or behind the modal does. */}
        {isClosing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
