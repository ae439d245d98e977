import X from 'lucide-react-native/icons/x';
import { createContext, useContext, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../styles/theme.js';
import { radii, spacing, typography } from '../styles/tokens.js';

export const ActionSheetContext = createContext(null);

/**
 * Returns `showActionMenu({ title?, message?, actions, onCancel? })`. An action is
 * `{ label, icon?, isDestructive?, onPress }`; falsy entries are skipped and Cancel is appended.
 */
export function useActionMenu() {
  const sheetRef = useContext(ActionSheetContext);
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [chosenAction, setChosenAction] = useState(null);

  // Android's sheet reports a choice before it has closed, and would drop a menu opened then.
  useEffect(() => {
    chosenAction?.onPress?.();
  }, [chosenAction]);

  function renderIcon({ icon: Icon, isDestructive }) {
    return <Icon size={22} color={isDestructive ? colors.error : colors.text} />;
  }

  return function showActionMenu({ title, message, actions, onCancel }) {
    const items = [...actions.filter(Boolean), { label: 'Cancel', icon: X, onPress: onCancel }];
    const options = {
      title,
      message,
      options: items.map((item) => item.label),
      cancelButtonIndex: items.length - 1,
      destructiveButtonIndex: items.flatMap((item, index) => (item.isDestructive ? [index] : [])),
      userInterfaceStyle: isDark ? 'dark' : 'light',
      // The remaining options style Android's sheet; iOS shows the system's own.
      icons: items.every((item) => item.icon) ? items.map(renderIcon) : undefined,
      useModal: true,
      destructiveColor: colors.error,
      textStyle: { ...typography.label, flexShrink: 1, color: colors.text },
      titleTextStyle: { ...typography.heading, color: colors.text },
      messageTextStyle: { ...typography.caption, color: colors.textSecondary },
      containerStyle: {
        ...styles.container,
        maxHeight: windowSize.height - insets.top - spacing.sm,
        paddingBottom: insets.bottom,
        backgroundColor: colors.surface,
      },
    };
    Keyboard.dismiss();
    sheetRef.current.showActionSheetWithOptions(options, (index) =>
      setChosenAction({ ...items[index] }),
    );
  };
}

const styles = StyleSheet.create({
  container: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
