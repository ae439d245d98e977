import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AlbumPlaceholder } from '../../components/albums/AlbumPlaceholder.js';
import { AppBar } from '../../components/AppBar.js';
import { EmptyState } from '../../components/EmptyState.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { PhotoGrid } from '../../components/posts/PhotoGrid.js';
import { Screen } from '../../components/Screen.js';
import { useAlbum } from '../../hooks/useAlbum.js';
import { useAlbumPosts } from '../../hooks/usePostLists.js';
import { useRemoveFromAlbum } from '../../hooks/useRemoveFromAlbum.js';
import { isAlbumSaved } from '../../store/albumChoices.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { spacing } from '../../styles/tokens.js';
import { isNarrowerThanAlbum } from '../../uploads/shareOptions.js';
import { AlbumBarButtons } from './AlbumBarButtons.js';
import { AlbumHeader } from './AlbumHeader.js';
import { useCanAddPhotos } from './useCanAddPhotos.js';

function EmptyAlbum({ canAddPhotos }) {
  const message = canAddPhotos
    ? 'Tap Add photo to put the first one in.'
    : 'Photos show up here as soon as they’re added.';
  return (
    <View style={styles.emptyAlbum}>
      <EmptyState icon={ImagePlus} title="No photos yet" message={message} isScrollable={false} />
    </View>
  );
}

function AlbumPhotos({ album }) {
  const userId = useSelector(selectUserId);
  const postList = useAlbumPosts(album);
  const canAddPhotos = useCanAddPhotos(album);
  const removeFromAlbum = useRemoveFromAlbum();
  const isOwner = album.ownerId === userId;
  const hasOwnerAvatar = postList.posts.some((post) => post.ownerId !== album.ownerId);

  function getTileProps(post) {
    const canRemove = isOwner || post.ownerId === userId;
    return {
      hasOwnerAvatar,
      hasAudienceBadge: isOwner && isNarrowerThanAlbum(post.visibility, album),
      onLongPress: canRemove ? () => removeFromAlbum(post) : undefined,
    };
  }

  return (
    <PhotoGrid
      postList={postList}
      uploadAlbumId={album.id}
      getTileProps={getTileProps}
      header={<AlbumHeader album={album} isOwner={isOwner} canAddPhotos={canAddPhotos} />}
      emptyState={<EmptyAlbum canAddPhotos={canAddPhotos} />}
    />
  );
}

export function AlbumDetailScreen({ route }) {
  const { album, ...albumStatus } = useAlbum(route.params.albumId);
  return (
    <Screen>
      <AppBar
        title="Album"
        trailing={album && isAlbumSaved(album) && <AlbumBarButtons album={album} />}
      />
      <OfflineBanner message="You’re offline. Photos you add will upload later." />
      {album ? <AlbumPhotos key={album.id} album={album} /> : <AlbumPlaceholder {...albumStatus} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyAlbum: { paddingTop: spacing.xxl },
});
