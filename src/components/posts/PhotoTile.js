import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { useUserSummary } from '../../hooks/useUserSummary.js';
import { formatRelativeTime } from '../../utilities/formatRelativeTime.js';
import { Touchable } from '../Touchable.js';
import { UserAvatar } from '../UserAvatar.js';
import { PostImage } from './PostImage.js';
import { getPhotoLabel, VISIBILITY_LABELS } from './postLabels.js';
import { TileBadge } from './TileBadge.js';

/** A grid tile that opens `post`. `hasAudienceBadge` is for a `friends` or `private` post. */
export function PhotoTile({ post, hasOwnerAvatar, hasAudienceBadge, onLongPress, style }) {
  const navigation = useNavigation();
  const audienceLabel = hasAudienceBadge ? VISIBILITY_LABELS[post.visibility] : undefined;
  const owner = useUserSummary(hasOwnerAvatar ? post.ownerId : null);
  const details = [owner?.displayName, formatRelativeTime(post.createdAt), audienceLabel];
  return (
    <Touchable
      label={getPhotoLabel(post)}
      accessibilityHint={details.filter(Boolean).join(', ')}
      style={style}
      onPress={() => navigation.navigate('PhotoDetail', { postId: post.id })}
      onLongPress={onLongPress}
    >
      <PostImage post={post} rendition="thumbnail" style={StyleSheet.absoluteFill} />
      {hasAudienceBadge && (
        <TileBadge icon={post.visibility === 'private' ? Lock : Heart} label={audienceLabel} />
      )}
      {hasOwnerAvatar && (
        <UserAvatar userId={post.ownerId} size={30} hasRing style={styles.owner} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  owner: { marginTop: 'auto' },
});
