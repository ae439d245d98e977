import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useAlbumMembers } from '../../hooks/useAlbumMembers.js';
import { useAlbumPosts } from '../../hooks/usePostLists.js';
import { isAlbumSaved } from '../../store/albumChoices.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { radii, spacing } from '../../styles/tokens.js';
import { AppText } from '../AppText.js';
import { Touchable } from '../Touchable.js';
import { AlbumCover } from './AlbumCover.js';
import { getAlbumSummary } from './albumLabels.js';
import { AlbumSummary } from './AlbumSummary.js';
import { AvatarStack, MAX_AVATAR_COUNT } from './AvatarStack.js';

/** An album has no cover until all of its readers can see a photo; its owner sees the newest one. */
function useOwnerCover(album, userId) {
  const isNeeded = !album.cover && album.ownerId === userId && isAlbumSaved(album);
  return useAlbumPosts(isNeeded ? album : null, 1).posts[0];
}

export function AlbumCard({ album }) {
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);
  const ownerCover = useOwnerCover(album, userId);
  const { members } = useAlbumMembers(album.memberCount > 1 ? album : null, MAX_AVATAR_COUNT);
  const knownMembers = members.length > 0 ? members : [{ userId: album.ownerId }];
  const otherMembers = knownMembers.filter((member) => member.userId !== userId);

  return (
    <Touchable
      label={`${album.title}, ${getAlbumSummary(album)}`}
      style={styles.card}
      onPress={() => navigation.navigate('AlbumDetail', { albumId: album.id })}
    >
      <AlbumCover album={album} cover={ownerCover} iconSize={40} style={styles.cover}>
        <AvatarStack members={otherMembers} size={30} style={styles.avatars} />
      </AlbumCover>
      <AppText variant="bodyBold" numberOfLines={2}>
        {album.title}
      </AppText>
      <AlbumSummary album={album} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  cover: { width: '100%', marginBottom: spacing.sm, borderRadius: radii.photo },
  avatars: { position: 'absolute', left: 10, bottom: 10 },
});
