import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../styles/theme.js';
import { spacing, TOUCH_TARGET_SIZE } from '../styles/tokens.js';
import { StatusText } from './StatusText.js';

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
      <View style={styles.status}>
        <View>
          <StatusIcon status={status} />
        </View>
        <StatusText message={message} style={styles.message} />
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Buttons that would leave the message too little width wrap onto a second line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  status: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  message: { flex: 1, fontSize: 14, paddingVertical: spacing.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
