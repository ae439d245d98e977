import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useAlbumMembers } from '../../hooks/useAlbumMembers.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { radii, spacing } from '../../styles/tokens.js';
import { AppText } from '../AppText.js';
import { Touchable } from '../Touchable.js';
import { AlbumCover } from './AlbumCover.js';
import { getAlbumSummary } from './albumLabels.js';
import { AlbumSummary } from './AlbumSummary.js';
import { AvatarStack } from './AvatarStack.js';

const MAX_AVATAR_COUNT = 4;

export function AlbumCard({ album, style }) {
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);
  const { members } = useAlbumMembers(album.memberCount > 1 ? album : null, MAX_AVATAR_COUNT);
  const knownMembers = members.length > 0 ? members : [{ userId: album.ownerId }];
  const otherMembers = knownMembers.filter((member) => member.userId !== userId);

  return (
    <Touchable
      label={`${album.title}, ${getAlbumSummary(album)}`}
      style={style}
      onPress={() => navigation.navigate('AlbumDetail', { albumId: album.id })}
    >
      <AlbumCover album={album} iconSize={40} style={styles.cover}>
        <AvatarStack members={otherMembers} size={30} style={styles.avatars} />
      </AlbumCover>
      <AppText variant="bodyBold" numberOfLines={1}>
        {album.title}
      </AppText>
      <AlbumSummary album={album} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', marginBottom: spacing.sm, borderRadius: radii.photo },
  avatars: { position: 'absolute', left: 10, bottom: 10 },
});
