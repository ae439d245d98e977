import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../styles/tokens.js';
import { List } from './List.js';

const CELL_PADDING = 6;
const SKELETON_CELL_COUNT = 4;

/** A screen's two-column list. `header` gets the screen's side gutter. */
export function Grid({ renderCell, header, ...listProps }) {
  // The spacing clears the add button, which rises above the tab bar.
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  return (
    <List
      numColumns={2}
      renderItem={({ item }) => <View style={styles.cell}>{renderCell(item)}</View>}
      onEndReachedThreshold={1}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      {...listProps}
    />
  );
}

/** Repeats `children` in the first cells of a Grid that is loading. */
export function GridSkeleton({ label, children }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.skeletons}>
      {Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          {children}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CELL_PADDING },
  header: { paddingHorizontal: CELL_PADDING },
  cell: { padding: CELL_PADDING },
  skeletons: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: '50%' },
});
