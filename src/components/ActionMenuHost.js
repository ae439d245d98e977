import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionSheetContext } from '../hooks/useActionMenu.js';

/**
 * Shows the menus of useActionMenu. On Android, ActionSheetProvider moves its children to another
 * native parent whenever a menu opens or closes, so the screens are its siblings instead.
 */
export function ActionMenuHost({ children }) {
  const sheetRef = useRef(null);
  return (
    <ActionSheetContext value={sheetRef}>
      {children}
      <View style={styles.sheet}>
        <ActionSheetProvider ref={sheetRef}>
          <View />
        </ActionSheetProvider>
      </View>
    </ActionSheetContext>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute' },
});
