import UserCheck from 'lucide-react-native/icons/user-round-check';
import UserPlus from 'lucide-react-native/icons/user-round-plus';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useFriendship } from '../../hooks/useFriendship.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { useOpenSignIn } from '../../hooks/useOpenSignIn.js';
import { useApi } from '../../hooks/useServices.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { radii } from '../../styles/tokens.js';
import { Button } from '../Button.js';
import { requestConfirmation } from '../ConfirmDialog.js';
import { Skeleton } from '../Skeleton.js';
import { FriendRequestButtons } from './FriendRequestButtons.js';

const BUTTON_PROPS = {
  none: { label: 'Add friend', icon: UserPlus },
  outgoing: { label: 'Cancel request', variant: 'secondary' },
  friends: {
    label: 'Friends',
    accessibilityLabel: 'Friends. Unfriend',
    icon: UserCheck,
    variant: 'secondary',
  },
};

// In a row on a narrow screen, these leave room for the person's name.
const SHORT_LABELS = { none: 'Add', outgoing: 'Cancel', friends: 'Friends' };

function getShortButtonProps(relationship) {
  const { label, accessibilityLabel = label, variant } = BUTTON_PROPS[relationship];
  return { label: SHORT_LABELS[relationship], accessibilityLabel, variant };
}

/** Offers the next step of the viewer's relationship with `user`, which is `{ id, displayName }`. */
export function FriendButton({ user, size = 'small' }) {
  const { friendships } = useApi();
  const openSignIn = useOpenSignIn();
  const viewerId = useSelector(selectUserId);
  const isShortened = useIsNarrowScreen() && size === 'small';
  const { relationship, isLoading, error } = useFriendship(user.id);
  const [runAction, isRunning] = useAsyncAction((action) => action(user.id));

  async function confirmUnfriend() {
    const isConfirmed = await requestConfirmation({
      title: `Unfriend ${user.displayName}?`,
      message:
        'You’ll leave each other’s feeds, and stop seeing what each of you shares with friends.',
      confirmLabel: 'Unfriend',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(friendships.unfriendUser);
  }

  function changeRelationship() {
    if (!viewerId) openSignIn();
    else if (relationship === 'friends') confirmUnfriend();
    else if (relationship === 'outgoing') runAction(friendships.cancelRequest);
    else runAction(friendships.sendRequest);
  }

  if (isLoading) return <Skeleton style={styles[size]} />;
  // After an error the relationship is unknown, until the listener reconnects.
  if (error) return null;
  if (relationship === 'incoming') return <FriendRequestButtons userId={user.id} size={size} />;
  return (
    <Button
      {...(isShortened ? getShortButtonProps(relationship) : BUTTON_PROPS[relationship])}
      size={size}
      isLoading={isRunning}
      onPress={changeRelationship}
    />
  );
}

const styles = StyleSheet.create({
  small: { width: 116, height: 36, borderRadius: radii.pill },
  large: { height: 52, borderRadius: radii.pill },
});
