import { FlatList, StyleSheet, View } from 'react-native';
import { MAP_RADII_KM } from '../../../functions/shared/enums.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { MapPanel } from '../../components/location/MapPanel.js';
import { PostImage } from '../../components/posts/PostImage.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { Skeleton } from '../../components/Skeleton.js';
import { Touchable } from '../../components/Touchable.js';
import { radii, spacing } from '../../styles/tokens.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';
import { formatCount } from '../../utilities/formatCount.js';
import { describeNearbyPost } from './describeNearbyPost.js';

const THUMBNAIL_SIZE = 74;
const SKELETON_COUNT = 5;

function MessagePanel({ title, message, action }) {
  return (
    <MapPanel>
      <SectionTitle>{title}</SectionTitle>
      <View style={styles.row}>
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
        {action && <Button variant="accent" size="small" {...action} />}
      </View>
    </MapPanel>
  );
}

function LoadingPanel() {
  return (
    <MapPanel>
      <SectionTitle>Looking for photos…</SectionTitle>
      <View style={styles.row}>
        {Array.from({ length: SKELETON_COUNT }, (_, index) => (
          <Skeleton key={index} style={styles.thumbnail} />
        ))}
      </View>
    </MapPanel>
  );
}

function PhotoStrip({ posts, onPostPress }) {
  return (
    <FlatList
      horizontal
      data={posts}
      showsHorizontalScrollIndicator={false}
      initialNumToRender={SKELETON_COUNT}
      windowSize={3}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
      renderItem={({ item: post }) => (
        <Touchable label={describeNearbyPost(post)} onPress={() => onPostPress(post)}>
          <PostImage post={post} rendition="thumbnail" style={styles.thumbnail} />
        </Touchable>
      )}
    />
  );
}

/** The search's result. With `groupPostIds` it shows only the photos of one pin. */
export function NearbyPanel({
  search,
  radiusKm,
  placeName,
  groupPostIds,
  onCloseGroup,
  onRadiusChange,
  onPostPress,
}) {
  const { posts, isTruncated, hasResult, isOnline, error, retry } = search;
  if (!hasResult && !isOnline) {
    return (
      <MessagePanel
        title="Waiting for a connection"
        message="Photos taken here will show up when you’re back online."
      />
    );
  }
  if (error) {
    return (
      <MessagePanel
        title="Couldn’t search here"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  }
  if (!hasResult) return <LoadingPanel />;

  const area = placeName ? `within ${radiusKm} km of ${placeName}` : `within ${radiusKm} km`;
  if (posts.length === 0 && !isTruncated) {
    const widerRadiusKm = MAP_RADII_KM.find((candidateKm) => candidateKm > radiusKm);
    return (
      <MessagePanel
        title={`No photos ${area}`}
        message="Move the map to look elsewhere, or share a photo with its location."
        action={
          widerRadiusKm && {
            label: `Try ${widerRadiusKm} km`,
            onPress: () => onRadiusChange(widerRadiusKm),
          }
        }
      />
    );
  }

  const groupPosts = posts.filter((post) => groupPostIds?.includes(post.id));
  if (groupPosts.length > 0) {
    const closeButton = (
      <Button
        label="Show all"
        variant="link"
        size="small"
        onPress={onCloseGroup}
        style={styles.link}
      />
    );
    return (
      <MapPanel>
        <SectionTitle
          trailing={closeButton}
        >{`${formatCount(groupPosts.length, 'photo')} at this spot`}</SectionTitle>
        <PhotoStrip posts={groupPosts} onPostPress={onPostPress} />
      </MapPanel>
    );
  }

  return (
    <MapPanel>
      <View>
        <SectionTitle>{`${formatCount(posts.length, 'photo')} ${area}`}</SectionTitle>
        {isTruncated && (
          <AppText variant="caption" color="textSecondary">
            It’s busy here, so these are only some of the photos.
          </AppText>
        )}
      </View>
      <PhotoStrip posts={posts} onPostPress={onPostPress} />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: THUMBNAIL_SIZE },
  message: { flex: 1 },
  link: { marginVertical: -spacing.sm },
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.card },
});
