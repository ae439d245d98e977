import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';

const ICON_SIZE = 36;

/** `fillColor` and `color` are palette keys. */
export function SourceCard({ icon: Icon, label, detail, fillColor, color, isLoading, onPress }) {
  const { colors } = useTheme();
  const labelVariant = useIsNarrowScreen() ? 'bar' : 'title';
  return (
    <Touchable
      label={label}
      accessibilityHint={detail}
      aria-busy={isLoading}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors[fillColor] }]}
    >
      {isLoading ? (
        <ActivityIndicator size="large" color={colors[color]} />
      ) : (
        <Icon size={ICON_SIZE} color={colors[color]} />
      )}
      <View>
        <AppText variant={labelVariant} color={color}>
          {label}
        </AppText>
        <AppText variant="caption" color={color}>
          {isLoading ? 'Opening…' : detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 150,
    padding: spacing.lg,
    borderRadius: radii.photo,
  },
});
