import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/tokens.js';
import { Skeleton } from '../Skeleton.js';
import { AlbumCard } from './AlbumCard.js';

const CELL_PADDING = 6;
// Clears the home bar, and the add button that rises above the tab bar.
const BOTTOM_PADDING = 40;

function renderAlbum({ item }) {
  return <AlbumCard album={item} style={styles.cell} />;
}

/** A screen's two-column list of albums. `header` and `empty` are elements. */
export function AlbumGrid({ albums, header, empty, ...listProps }) {
  return (
    <FlashList
      data={albums}
      numColumns={2}
      renderItem={renderAlbum}
      keyExtractor={(album) => album.id}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      {...listProps}
    />
  );
}

export function AlbumGridSkeleton() {
  return (
    <View style={styles.skeletons}>
      {[0, 1, 2, 3].map((index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <Skeleton style={styles.skeletonCover} />
          <Skeleton style={styles.skeletonTitle} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CELL_PADDING, paddingBottom: BOTTOM_PADDING },
  header: { paddingHorizontal: CELL_PADDING },
  cell: { padding: CELL_PADDING, paddingBottom: spacing.sm },
  skeletons: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: '50%', gap: spacing.sm },
  skeletonCover: { aspectRatio: 1, borderRadius: radii.photo },
  skeletonTitle: { width: '70%', height: 16 },
});
