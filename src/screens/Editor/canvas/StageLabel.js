import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { radii, spacing } from '../../../styles/tokens.js';

// Opaque enough to give white text a contrast of 4.5 over a white photo.
const FILL_COLOR = 'rgba(44, 38, 47, 0.82)';

/** A caption centered at the top of a picture. */
export function StageLabel({ style, children }) {
  return (
    <View style={[styles.label, style]}>
      <AppText variant="captionBold" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    maxWidth: '94%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: FILL_COLOR,
    pointerEvents: 'none',
  },
  text: { textAlign: 'center' },
});
