import { useSelector } from 'react-redux';
import { selectUserId } from '../../store/sessionSlice.js';
import { FriendButton } from './FriendButton.js';
import { UserRow } from './UserRow.js';

/** `user` is `{ id, displayName, avatarUrl }`. The viewer's own row has no button. */
export function UserRowWithFriendButton({ user }) {
  const isViewer = useSelector(selectUserId) === user.id;
  // The key resets the button's state when the list recycles the row.
  const friendButton = !isViewer && <FriendButton key={user.id} user={user} />;
  return <UserRow userId={user.id} user={user} trailing={friendButton} />;
}
