import { useUserSummary } from '../hooks/useUserSummary.js';
import { Avatar } from './Avatar.js';

export function UserAvatar({ userId, ...avatarProps }) {
  return <Avatar user={useUserSummary(userId)} {...avatarProps} />;
}
