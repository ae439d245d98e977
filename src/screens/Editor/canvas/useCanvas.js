import { useMemo } from 'react';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { createCanvasController } from './createCanvasController.js';
import { usePicture } from './usePicture.js';

const REFIT_TRANSITION = { duration: 180 };

/** Returns the canvas controller, and the `picture` and `transform` that it drives. */
export function useCanvas(renderer, liveZoom) {
  const { picture, requestPicture } = usePicture();
  const pictureSize = useSharedValue({ width: 1, height: 1 });
  const placement = useSharedValue({ centerX: 0, centerY: 0, width: 1 });

  const canvas = useMemo(() => {
    function updatePlacement({ x, y, width, height }, previousFitRect) {
      const nextPlacement = { centerX: x + width / 2, centerY: y + height / 2, width };
      pictureSize.set({ width, height });
      placement.set(previousFitRect ? withTiming(nextPlacement, REFIT_TRANSITION) : nextPlacement);
    }
    return createCanvasController({ renderer, requestPicture, onFitRectChange: updatePlacement });
  }, [renderer, requestPicture, pictureSize, placement]);

  const transform = useDerivedValue(() => {
    const zoom = liveZoom.get();
    const size = pictureSize.get();
    const { centerX, centerY, width } = placement.get();
    return [
      { translateX: centerX + zoom.x },
      { translateY: centerY + zoom.y },
      { scale: (zoom.scale * width) / size.width },
      { translateX: -size.width / 2 },
      { translateY: -size.height / 2 },
    ];
  });

  return { canvas, picture, transform };
}
