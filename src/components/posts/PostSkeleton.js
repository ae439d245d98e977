import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/tokens.js';
import { Skeleton } from '../Skeleton.js';

/** Has the layout of a feed card, or with `isPhotoFirst` that of Photo detail. */
export function PostSkeleton({ isPhotoFirst = false }) {
  return (
    <View accessible role="progressbar" aria-label="Loading photo">
      {isPhotoFirst && <Skeleton style={styles.fullWidthPhoto} />}
      <View style={styles.details}>
        <View style={styles.byline}>
          <Skeleton style={styles.avatar} />
          <View style={styles.lines}>
            <Skeleton style={styles.name} />
            <Skeleton style={styles.time} />
          </View>
        </View>
        {!isPhotoFirst && <Skeleton style={styles.photo} />}
        <Skeleton style={styles.caption} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidthPhoto: { aspectRatio: 4 / 3, borderRadius: 0 },
  details: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: { width: 40, height: 40, borderRadius: radii.pill },
  lines: { gap: spacing.sm },
  name: { width: 120, height: 13 },
  time: { width: 80, height: 10 },
  photo: { aspectRatio: 4 / 3, borderRadius: radii.photo },
  caption: { width: '70%', height: 13, marginVertical: spacing.xs },
});
