import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/sessionSlice.js';
import { darkColors } from '../styles/palette.js';
import { spacing } from '../styles/tokens.js';
import { AppText } from './AppText.js';

/** Renders nothing while the device is online, unless `isForced` is set. */
export function OfflineBanner({
  message = 'You’re offline. You can still edit photos.',
  isForced = false,
}) {
  const isOnline = useSelector(selectIsOnline);
  if (isOnline && !isForced) return null;
  return (
    <View role="alert" style={styles.banner}>
      <WifiOff size={18} color={darkColors.text} />
      <AppText variant="caption" color="onPrimary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: darkColors.fill,
  },
  message: { flex: 1 },
});
