import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { spacing } from '../../styles/tokens.js';
import { AppText } from '../AppText.js';
import { ALBUM_VISIBILITY_LABELS, getAlbumSummary } from './albumLabels.js';

/** The album's visibility and photo count, followed by an optional `detail`. */
export function AlbumSummary({ album, detail }) {
  const { colors } = useTheme();
  const Icon = ALBUM_VISIBILITY_LABELS[album.visibility].icon;
  return (
    <View style={styles.row}>
      <Icon size={14} color={colors.textSecondary} />
      <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.text}>
        {[getAlbumSummary(album), detail].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
