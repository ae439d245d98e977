import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/tokens.js';
import { ItemPlaceholder } from '../ItemPlaceholder.js';
import { Skeleton } from '../Skeleton.js';

/** What a screen shows while `useAlbum` has no album; the props are that hook's result. */
export function AlbumPlaceholder(status) {
  return (
    <ItemPlaceholder itemType="album" {...status}>
      <View accessible role="progressbar" aria-label="Loading the album" style={styles.skeletons}>
        <Skeleton style={styles.title} />
        <Skeleton style={styles.description} />
        <Skeleton style={styles.button} />
        <View style={styles.photos}>
          <Skeleton style={styles.photo} />
          <Skeleton style={styles.photo} />
        </View>
      </View>
    </ItemPlaceholder>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md, padding: spacing.lg },
  title: { width: '55%', height: 30 },
  description: { width: '80%', height: 16 },
  button: { height: 48, borderRadius: radii.pill },
  photos: { flexDirection: 'row', gap: spacing.md },
  photo: { flex: 1, aspectRatio: 1, borderRadius: radii.photo },
});
