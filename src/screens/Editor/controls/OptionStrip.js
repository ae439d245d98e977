import { Children, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing, TOUCH_TARGET_SIZE } from '../../../styles/tokens.js';

/** A horizontal scroller. It scrolls the child at `selectedIndex`, if there is one, to its middle. */
export function OptionStrip({
  selectedIndex,
  contentContainerStyle,
  onLayout,
  children,
  ...scrollViewProps
}) {
  const scrollView = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(0);
  const [centersByIndex, setCentersByIndex] = useState({});
  const selectedCenter = centersByIndex[selectedIndex];

  useEffect(() => {
    if (width === 0 || selectedCenter === undefined) return;
    const x = Math.max(0, selectedCenter - width / 2);
    scrollView.current.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedCenter, width, isMotionReduced]);

  function measureStrip(event) {
    setWidth(event.nativeEvent.layout.width);
    onLayout?.(event);
  }

  function measureChild(index, { nativeEvent: { layout } }) {
    setCentersByIndex((centers) => ({ ...centers, [index]: layout.x + layout.width / 2 }));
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
      {...scrollViewProps}
    >
      {Children.map(children, (child, index) => (
        <View onLayout={(event) => measureChild(index, event)}>{child}</View>
      ))}
    </ScrollView>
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
