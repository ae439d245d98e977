import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../styles/tokens.js';
import { Grid, GridSkeleton } from '../Grid.js';
import { Skeleton } from '../Skeleton.js';
import { AlbumCard } from './AlbumCard.js';

/** A screen's two-column list of albums. `header` and `empty` are elements. */
export function AlbumGrid({ albums, empty, ...gridProps }) {
  return (
    <Grid
      data={albums}
      renderCell={(album) => <AlbumCard album={album} />}
      keyExtractor={(album) => album.id}
      ListEmptyComponent={empty}
      {...gridProps}
    />
  );
}

export function AlbumGridSkeleton() {
  return (
    <GridSkeleton label="Loading albums">
      <Skeleton style={styles.cover} />
      <Skeleton style={styles.title} />
    </GridSkeleton>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 1, borderRadius: radii.photo },
  title: { width: '70%', height: 16, marginTop: spacing.md, marginBottom: spacing.lg },
});
