import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectHiddenItemIds, selectHiddenUserIds } from '../../store/sessionSlice.js';
import { useTheme } from '../../styles/theme.js';
import { PostImage } from '../posts/PostImage.js';

function selectIsCoverHidden(state, { postId, storageKey }) {
  const [, photoOwnerId] = storageKey.split('/');
  return (
    selectHiddenItemIds(state).includes(postId) || selectHiddenUserIds(state).includes(photoOwnerId)
  );
}

/** A square with the album's cover photo, or an icon. `style` gives its width and radius. */
export function AlbumCover({ album: { cover }, iconSize = 22, style, children }) {
  const { colors } = useTheme();
  const hasPhoto = useSelector((state) => Boolean(cover) && !selectIsCoverHidden(state, cover));
  return (
    <View style={[styles.cover, { backgroundColor: colors.primarySubtle }, style]}>
      {hasPhoto ? (
        <PostImage post={cover} rendition="thumbnail" style={StyleSheet.absoluteFill} />
      ) : (
        <Images size={iconSize} color={colors.primaryText} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', aspectRatio: 1, overflow: 'hidden' },
});
