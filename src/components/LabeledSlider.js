import Slider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../hooks/useFontScale.js';
import { useServices } from '../hooks/useServices.js';
import { clamp } from '../imaging/sizes.js';
import { useTheme } from '../styles/theme.js';
import { spacing, TOUCH_TARGET_SIZE } from '../styles/tokens.js';
import { AppText } from './AppText.js';

// At the default text size. Stacked sliders align while their texts fit in these widths.
const LABEL_WIDTH = 62;
const VALUE_WIDTH = 30;
const DETENT_RADIUS = 2;
const SCREEN_READER_STEP_COUNT = 20;
const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Calls `onChange` on each tick of a drag and `onCommit` at its end. The dragged value is local
 * state, so a tick does not render the parent. `track` is an element drawn as the track.
 */
export function LabeledSlider({
  label,
  isLabelVisible = true,
  value,
  minimum = 0,
  maximum = 100,
  detent,
  isDisabled = false,
  formatValue = String,
  track,
  onChange,
  onCommit,
}) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const fontScale = useFontScale();
  const [draggedValue, setDraggedValue] = useState(null);
  const lastTickValue = useRef(null);

  function snapToDetent(rawValue) {
    return Math.abs(rawValue - detent) <= DETENT_RADIUS ? detent : rawValue;
  }

  function previewValue(rawValue) {
    const nextValue = snapToDetent(rawValue);
    if (nextValue === lastTickValue.current) return;
    lastTickValue.current = nextValue;
    if (nextValue === detent) haptics.playSelection();
    setDraggedValue(nextValue);
    onChange?.(nextValue);
  }

  function commitValue(rawValue) {
    lastTickValue.current = null;
    setDraggedValue(null);
    onCommit?.(snapToDetent(rawValue));
  }

  function stepValue({ nativeEvent }) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const increment = Math.ceil((maximum - minimum) / SCREEN_READER_STEP_COUNT);
    const nextValue = clamp(value + direction * increment, minimum, maximum);
    onChange?.(nextValue);
    onCommit?.(nextValue);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={isDisabled}
      aria-valuetext={formatValue(value)}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={isDisabled ? undefined : stepValue}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {isLabelVisible && (
        <AppText
          variant="caption"
          color="textSecondary"
          style={{ minWidth: LABEL_WIDTH * fontScale }}
        >
          {label}
        </AppText>
      )}
      <View style={styles.sliderArea}>
        {track}
        <Slider
          testID={`${label} slider`}
          importantForAccessibility="no"
          style={styles.slider}
          value={value}
          minimumValue={minimum}
          maximumValue={maximum}
          step={1}
          disabled={isDisabled}
          tapToSeek
          minimumTrackTintColor={track ? 'transparent' : colors.primary}
          maximumTrackTintColor={track ? 'transparent' : colors.track}
          thumbTintColor={colors.onPrimary}
          thumbSize={24}
          onValueChange={previewValue}
          onSlidingComplete={commitValue}
        />
      </View>
      <AppText variant="bodyBold" style={[styles.value, { minWidth: VALUE_WIDTH * fontScale }]}>
        {formatValue(draggedValue ?? value)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  disabled: { opacity: 0.4 },
  sliderArea: { flex: 1, justifyContent: 'center' },
  slider: { height: TOUCH_TARGET_SIZE },
  value: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
