import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale.js';
import { useTheme } from '../../styles/theme.js';
import { spacing, typography } from '../../styles/tokens.js';
import { AppText } from '../AppText.js';
import { ALBUM_VISIBILITY_LABELS, getAlbumSummary } from './albumLabels.js';

/** Makes every space non-breaking except the one after a separator. */
function preventBreaksInParts(text) {
  return text
    .split('· ')
    .map((part) => part.replaceAll(' ', '\u00A0'))
    .join('· ');
}

/** The album's visibility and photo count, followed by an optional `detail`. */
export function AlbumSummary({ album, detail }) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const Icon = ALBUM_VISIBILITY_LABELS[album.visibility].icon;
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: typography.caption.lineHeight * fontScale }]}>
        <Icon size={14} color={colors.textSecondary} />
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {preventBreaksInParts([getAlbumSummary(album), detail].filter(Boolean).join(' · '))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
