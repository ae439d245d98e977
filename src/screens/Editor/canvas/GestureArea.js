import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { useViewport } from '../editorContext.js';
import { runWithErrorToast } from '../runWithErrorToast.js';
import { createStageGesture, INITIAL_TOUCH_STATE } from './createStageGesture.js';

/**
 * The transparent area that the photo is fitted into while `isActive`. `children` lie above it.
 * The optional `handlers` run on the JS thread:
 * - `onPress`, `onTap`, `onDragStart`, `onDragMove` and `onDragEnd` get `{ screen, source, isOnPhoto }`.
 * - `onDragCancel` replaces `onDragEnd` when a second finger lands. `onRelease` follows `onPress`.
 * - `onPinchStart`; `onPinchMove` and `onPinchEnd` get the cumulative `{ scale, rotation }`.
 * A touch that has no handler zooms or pans the photo.
 */
export function GestureArea({ testID, isActive = true, padding = 0, handlers, children }) {
  const viewport = useViewport();
  const { fitRect, stageSize, liveZoom, setSettledZoom, setStageLayout } = viewport;
  const [layout, setLayout] = useState(null);
  const touchState = useSharedValue(INITIAL_TOUCH_STATE);

  useLayoutEffect(() => {
    if (isActive && layout) setStageLayout({ width: layout.width, height: layout.height, padding });
  }, [isActive, layout, padding, setStageLayout]);

  const emitEvent = useLatestCallback((handlerName, { point, pinch }) => {
    const touch = point && {
      screen: point,
      source: viewport.toSourcePoint(point),
      isOnPhoto: viewport.isOnPhoto(point),
    };
    runWithErrorToast(() => handlers[handlerName]?.(touch ?? pinch));
  });

  const hasTapHandler = Boolean(handlers.onTap);
  const hasDragHandler = Boolean(handlers.onDragMove);
  const hasPinchHandler = Boolean(handlers.onPinchMove);
  const gesture = useMemo(
    () =>
      createStageGesture({
        testID,
        touchState,
        liveZoom,
        fitRect,
        stageSize,
        hasTapHandler,
        hasDragHandler,
        hasPinchHandler,
        emitEvent,
        onZoomEnd: setSettledZoom,
      }),
    [
      testID,
      touchState,
      liveZoom,
      fitRect,
      stageSize,
      hasTapHandler,
      hasDragHandler,
      hasPinchHandler,
      emitEvent,
      setSettledZoom,
    ],
  );

  // The children are positioned for the settled zoom, so they are hidden while the zoom changes.
  const isZooming = useDerivedValue(() => touchState.get().isZooming);
  const overlayStyle = useAnimatedStyle(() => ({ opacity: isZooming.get() ? 0 : withTiming(1) }));

  return (
    <View style={styles.area}>
      <GestureDetector gesture={gesture}>
        <View
          testID={testID}
          accessible
          role="img"
          aria-label="Photo being edited"
          collapsable={false}
          style={styles.area}
          onLayout={(event) => setLayout(event.nativeEvent.layout)}
        />
      </GestureDetector>
      <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, overlayStyle]}>
        {viewport.isMeasured && children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
});
