import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useApi } from '../../hooks/useServices.js';
import { Button } from '../Button.js';

/** Accept and Decline, for the pending request from `userId`. */
export function FriendRequestButtons({ userId, size = 'small' }) {
  const { friendships } = useApi();
  const [acceptRequest, isAccepting] = useAsyncAction(() => friendships.acceptRequest(userId));
  const [declineRequest, isDeclining] = useAsyncAction(() => friendships.declineRequest(userId));
  const buttonProps = {
    size,
    style: size === 'large' && styles.largeButton,
    isDisabled: isAccepting || isDeclining,
  };

  return (
    <View style={styles.buttons}>
      <Button label="Accept" onPress={acceptRequest} {...buttonProps} />
      <Button label="Decline" variant="secondary" onPress={declineRequest} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 6 },
  largeButton: { minWidth: 128 },
});
