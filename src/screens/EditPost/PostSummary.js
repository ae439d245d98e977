import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { PostImage } from '../../components/posts/PostImage.js';
import { radii, spacing } from '../../styles/tokens.js';
import { formatRelativeTime } from '../../utilities/formatRelativeTime.js';

/** Shows which post a form changes. */
export function PostSummary({ post }) {
  return (
    <View style={styles.row}>
      <PostImage post={post} rendition="thumbnail" style={styles.photo} />
      <View style={styles.texts}>
        <AppText variant="bodyBold" numberOfLines={2}>
          {post.caption || 'Your photo'}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatRelativeTime(post.createdAt)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  photo: { width: 72, height: 72, borderRadius: radii.card },
  texts: { flex: 1 },
});
