import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectHiddenItemIds, selectHiddenUserIds } from '../../store/sessionSlice.js';
import { selectPendingJobs } from '../../store/uploadsSlice.js';
import { useTheme } from '../../styles/theme.js';
import { JobImage } from '../posts/JobImage.js';
import { PostImage } from '../posts/PostImage.js';

function selectIsCoverHidden(state, { postId, storageKey }) {
  const [, photoOwnerId] = storageKey.split('/');
  return (
    selectHiddenItemIds(state).includes(postId) || selectHiddenUserIds(state).includes(photoOwnerId)
  );
}

function CoverFallback({ albumId, iconSize }) {
  const { colors } = useTheme();
  const job = useSelector((state) =>
    selectPendingJobs(state).find(({ draftShareOptions }) => draftShareOptions.albumId === albumId),
  );
  if (job) return <JobImage job={job} style={StyleSheet.absoluteFill} />;
  return <Images size={iconSize} color={colors.primaryText} />;
}

/** A square with the album's cover, a pending upload or an icon. `style` gives its size. */
export function AlbumCover({ album, cover = album.cover, iconSize = 22, style, children }) {
  const { colors } = useTheme();
  const hasPhoto = useSelector((state) => Boolean(cover) && !selectIsCoverHidden(state, cover));
  return (
    <View style={[styles.cover, { backgroundColor: colors.primarySubtle }, style]}>
      {hasPhoto ? (
        <PostImage post={cover} rendition="thumbnail" style={StyleSheet.absoluteFill} />
      ) : (
        <CoverFallback albumId={album.id} iconSize={iconSize} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', aspectRatio: 1, overflow: 'hidden' },
});
