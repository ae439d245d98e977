import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing, TOUCH_TARGET_SIZE } from '../../../styles/tokens.js';

/** A horizontal scroller. It scrolls the content offset `centeredOffset` to its middle. */
export function OptionStrip({
  centeredOffset,
  contentContainerStyle,
  onLayout,
  ...scrollViewProps
}) {
  const scrollView = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);

  useEffect(() => {
    if (width === 0 || contentWidth === 0 || centeredOffset === undefined) return;
    const x = Math.max(0, centeredOffset - width / 2);
    scrollView.current.scrollTo({ x, animated: !isMotionReduced });
  }, [centeredOffset, width, contentWidth, isMotionReduced]);

  function measureStrip(event) {
    setWidth(event.nativeEvent.layout.width);
    onLayout?.(event);
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      onLayout={measureStrip}
      onContentSizeChange={(nextWidth) => setContentWidth(nextWidth)}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
  },
});
