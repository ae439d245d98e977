import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { resolveOperations } from '../../../imaging/edit.js';
import { getGeometry } from '../../../imaging/outputGeometry.js';
import { createViewport } from './viewport.js';

const UNMEASURED_LAYOUT = { width: 1, height: 1, padding: 0 };

/** Keeps `canvas` drawing the stored edit as the open `rail` shows it, and returns the viewport. */
export function useScene({ canvas, draft, operations, rail, zoom }) {
  const { masks, width, height } = draft;
  const { getPreviewOperations } = rail;
  const { liveZoom, settledZoom, setSettledZoom } = zoom;
  const [stageLayout, setStageLayout] = useState(UNMEASURED_LAYOUT);

  const getEdit = useCallback(
    (liveOperation) => {
      const liveOperations = liveOperation
        ? resolveOperations({ operations: [...operations, liveOperation] })
        : operations;
      return { masks, operations: getPreviewOperations?.(liveOperations) ?? liveOperations };
    },
    [masks, operations, getPreviewOperations],
  );

  const viewport = useMemo(
    () => ({
      ...createViewport(getGeometry(getEdit(), { width, height }), stageLayout, settledZoom),
      isMeasured: stageLayout !== UNMEASURED_LAYOUT,
      setStageLayout,
      liveZoom,
      setSettledZoom,
    }),
    [getEdit, width, height, stageLayout, settledZoom, liveZoom, setSettledZoom],
  );

  const { isMeasured, fitRect } = viewport;
  const pixelRatio = PixelRatio.get() * settledZoom.scale;
  useLayoutEffect(() => {
    if (!isMeasured) return undefined;
    canvas.setScene({ getEdit, fitRect, pixelRatio });
    return () => canvas.setScene(null);
  }, [canvas, isMeasured, getEdit, fitRect, pixelRatio]);

  return viewport;
}
