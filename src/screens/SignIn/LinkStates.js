import Unlink from 'lucide-react-native/icons/unlink';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { Button } from '../../components/Button.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useTheme } from '../../styles/theme.js';
import { spacing } from '../../styles/tokens.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';
import { SignInLayout } from './SignInLayout.js';

export function LinkProgress({ title }) {
  const { colors } = useTheme();
  return (
    <SignInLayout title={title} message="This only takes a moment.">
      <ActivityIndicator size="large" color={colors.primaryText} style={styles.spinner} />
    </SignInLayout>
  );
}

/** Offers `onRetry` after a network error, and otherwise the Button props in `action`. */
export function LinkFailure({ error, message = getErrorMessage(error), action, onRetry }) {
  useAnnouncement(message);
  if (error.errorCode === ErrorCode.NETWORK) {
    return (
      <SignInLayout icon={WifiOff} title="No connection" message={message}>
        <Button label="Retry" onPress={onRetry} />
      </SignInLayout>
    );
  }
  return (
    <SignInLayout icon={Unlink} title="That link didn’t work" message={message}>
      <Button {...action} />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  spinner: { marginVertical: spacing.xl * 2 },
});
