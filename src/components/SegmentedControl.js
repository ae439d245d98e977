import { StyleSheet, View } from 'react-native';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen.js';
import { useTheme } from '../styles/theme.js';
import { radii, shadows, spacing } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

const MAX_EQUAL_LABEL_LENGTH = 6;
const SEGMENT_HIT_SLOP = { top: 5, bottom: 5 };

/** `options` is a list of `{ value, label }`; `trackColor` is a palette key. */
export function SegmentedControl({ label, options, value, onChange, trackColor = 'fill', style }) {
  const { colors } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();
  // Segments have equal widths unless one label needs more.
  const hasLongLabel = options.some((option) => option.label.length > MAX_EQUAL_LABEL_LENGTH);
  const selectedStyle = [shadows.control, { backgroundColor: colors.onPrimary }];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[trackColor] }, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            isDisabled={option.isDisabled}
            hitSlop={SEGMENT_HIT_SLOP}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !hasLongLabel && styles.equalSegment,
              isSelected && selectedStyle,
            ]}
          >
            <AppText
              variant="captionBold"
              color={isSelected ? 'onAccent' : 'textSecondary'}
              numberOfLines={1}
              style={isNarrowScreen && styles.narrowLabel}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text on a narrow screen, segments wrap to a second row and keep their whole labels.
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: 20 },
  narrowLabel: { fontSize: 12 },
  equalSegment: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 34,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
