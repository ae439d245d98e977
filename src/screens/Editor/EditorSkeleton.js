import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Skeleton } from '../../components/Skeleton.js';
import { radii, spacing } from '../../styles/tokens.js';
import { TILE_SIZE } from './controls/OptionTile.js';
import { PanelRow } from './controls/PanelRow.js';
import { ToolPanel } from './controls/ToolPanel.js';

const TILE_COUNT = 7;

export function EditorSkeleton() {
  const insets = useSafeAreaInsets();
  return (
    <View accessible role="progressbar" aria-label="Opening photo" style={styles.screen}>
      <Skeleton style={styles.photo} />
      <ToolPanel style={{ paddingBottom: insets.bottom }}>
        <Skeleton style={styles.control} />
        <PanelRow>
          {Array.from({ length: TILE_COUNT }, (_, index) => (
            <Skeleton key={index} style={styles.tile} />
          ))}
        </PanelRow>
        <Skeleton style={styles.control} />
      </ToolPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, margin: spacing.lg, borderRadius: radii.photo },
  control: { height: 40, margin: spacing.lg, borderRadius: radii.pill },
  tile: { width: TILE_SIZE, height: TILE_SIZE },
});
