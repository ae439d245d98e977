import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useViewport } from '../editorContext.js';
import { TargetMarker } from '../screenReader/TargetMarker.js';
import { useScreenReaderActions } from '../screenReader/useScreenReaderActions.js';
import { useStageGesture } from './useStageGesture.js';

/**
 * The transparent area that the photo is fitted into while `isActive`. `children` lie above it.
 * useStageGesture describes `handlers`, and useScreenReaderActions describes `screenReaderTarget`.
 */
export function GestureArea({
  testID,
  isActive = true,
  padding = 0,
  handlers,
  screenReaderTarget,
  children,
}) {
  const { isMeasured, setStageLayout } = useViewport();
  const [layout, setLayout] = useState(null);
  const { gesture, isZooming } = useStageGesture(testID, handlers);
  const { accessibilityProps, hasPerformedAction } = useScreenReaderActions(screenReaderTarget);

  useLayoutEffect(() => {
    if (isActive && layout) setStageLayout({ width: layout.width, height: layout.height, padding });
  }, [isActive, layout, padding, setStageLayout]);

  // The children are positioned for the settled zoom, so they are hidden while the zoom changes.
  const overlayStyle = useAnimatedStyle(() => ({ opacity: isZooming.get() ? 0 : withTiming(1) }));

  return (
    <View style={styles.area}>
      <GestureDetector gesture={gesture}>
        <View
          testID={testID}
          accessible
          role="img"
          aria-label="Photo being edited"
          {...accessibilityProps}
          collapsable={false}
          style={styles.area}
          onLayout={(event) => setLayout(event.nativeEvent.layout)}
        />
      </GestureDetector>
      <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, overlayStyle]}>
        {isMeasured && children}
        {hasPerformedAction && screenReaderTarget && (
          <TargetMarker point={screenReaderTarget.point} />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
});
