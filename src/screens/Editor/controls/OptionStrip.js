import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE } from '../../../styles/tokens.js';

/** A full-width horizontal scroller. It scrolls the content offset `centeredOffset` to its middle. */
export function OptionStrip({ centeredOffset, style, contentContainerStyle, ...scrollViewProps }) {
  const scrollView = useRef(null);
  const { width } = useWindowDimensions();
  const [isMeasured, setIsMeasured] = useState(false);

  useEffect(() => {
    if (!isMeasured || centeredOffset === undefined) return;
    scrollView.current.scrollTo({ x: Math.max(0, centeredOffset - width / 2) });
  }, [isMeasured, centeredOffset, width]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, style]}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      onContentSizeChange={() => setIsMeasured(true)}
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
