import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AvatarStack, MAX_AVATAR_COUNT } from '../../components/albums/AvatarStack.js';
import { AppText } from '../../components/AppText.js';
import { Avatar } from '../../components/Avatar.js';
import { Touchable } from '../../components/Touchable.js';
import { useAlbumMembers } from '../../hooks/useAlbumMembers.js';
import { useUserSummary } from '../../hooks/useUserSummary.js';
import { spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens.js';
import { formatCount } from '../../utilities/formatCount.js';

const AVATAR_SIZE = 36;

/** The album's members, or only its owner for a reader who may not list the members. */
export function AlbumPeople({ album }) {
  const navigation = useNavigation();
  const owner = useUserSummary(album.ownerId);
  const { isMember, members } = useAlbumMembers(album, MAX_AVATAR_COUNT);
  const label = isMember ? formatCount(album.memberCount, 'member') : owner?.displayName;

  function openPeople() {
    if (isMember) navigation.navigate('AlbumMembers', { albumId: album.id });
    else navigation.push('Profile', { userId: album.ownerId });
  }

  return (
    <Touchable label={label} style={styles.row} onPress={openPeople}>
      {members.length > 0 ? (
        <AvatarStack members={members} size={AVATAR_SIZE} />
      ) : (
        <Avatar user={owner} size={AVATAR_SIZE} hasRing />
      )}
      <AppText variant="captionBold" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  label: { flexShrink: 1 },
});
