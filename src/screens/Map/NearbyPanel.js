import { useIsFocused } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';
import { MAP_RADII_KM } from '../../../functions/shared/enums.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { MapPanel } from '../../components/location/MapPanel.js';
import { PostImage } from '../../components/posts/PostImage.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { Skeleton } from '../../components/Skeleton.js';
import { Touchable } from '../../components/Touchable.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { radii, spacing, typography } from '../../styles/tokens.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';
import { formatCount } from '../../utilities/formatCount.js';
import { describeNearbyPost } from './describeNearbyPost.js';

const THUMBNAIL_SIZE = 74;
const SKELETON_COUNT = 5;

/** The panel is far from the controls that change it, so a screen reader announces its title. */
function PanelTitle({ title, trailing }) {
  useAnnouncement(useIsFocused() ? title : null);
  return <SectionTitle trailing={trailing}>{title}</SectionTitle>;
}

function MessagePanel({ title, message, action }) {
  return (
    <MapPanel>
      <View style={styles.message}>
        <PanelTitle title={title} />
        <View style={styles.row}>
          <AppText color="textSecondary" style={styles.messageText}>
            {message}
          </AppText>
          {action && <Button variant="accent" size="small" {...action} />}
        </View>
      </View>
    </MapPanel>
  );
}

export function LoadingPanel({ title }) {
  return (
    <MapPanel>
      <SectionTitle>{title}</SectionTitle>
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
  if (!hasResult) return <LoadingPanel title="Looking for photos…" />;

  const area = placeName ? `within ${radiusKm} km of ${placeName}` : `within ${radiusKm} km`;
  if (posts.length === 0 && !isTruncated) {
    const widerRadiusKm = MAP_RADII_KM.find((candidateKm) => candidateKm > radiusKm);
    return (
      <MessagePanel
        title={`No photos ${area}`}
        message="Move the map, or be the first to share one here."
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
        <PanelTitle
          title={`${formatCount(groupPosts.length, 'photo')} at this spot`}
          trailing={closeButton}
        />
        <PhotoStrip posts={groupPosts} onPostPress={onPostPress} />
      </MapPanel>
    );
  }

  return (
    <MapPanel>
      <View>
        <PanelTitle title={`${formatCount(posts.length, 'photo')} ${area}`} />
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // As tall as a title over the photo strip, so that the map keeps its size between states.
  message: {
    gap: spacing.sm,
    minHeight: typography.heading.lineHeight + spacing.sm + THUMBNAIL_SIZE,
  },
  messageText: { flex: 1 },
  link: { marginVertical: -spacing.sm },
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.card },
});
