import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../styles/theme.js';
import { spacing, TOUCH_TARGET_SIZE } from '../styles/tokens.js';
import { AppText } from './AppText.js';

function StatusIcon({ status }) {
  const { colors } = useTheme();
  if (status === 'sent') return <CircleCheck size={20} color={colors.success} />;
  if (status === 'failed') return <CircleAlert size={20} color={colors.error} />;
  return <ActivityIndicator color={colors.textSecondary} />;
}

/** The `status` (pending, sent or failed) of a cross-post or a mail. `children` are its buttons. */
export function DeliveryStatusRow({ status, message, children }) {
  return (
    <View style={styles.row}>
      <View>
        <StatusIcon status={status} />
      </View>
      <AppText aria-live="polite" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  message: { flex: 1, fontSize: 14, paddingVertical: spacing.xs },
});
