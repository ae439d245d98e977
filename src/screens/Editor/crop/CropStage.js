import { useRef, useState } from 'react';

import { useIsShortScreen } from '../../../hooks/useIsShortScreen.js';
import { getCropGeometry } from '../../../imaging/geometry/cropGeometry.js';
import { MIN_PHOTO_EDGE } from '../../../imaging/limits.js';
import { getLongEdge } from '../../../imaging/sizes.js';
import { spacing, TOUCH_TARGET_SIZE } from '../../../styles/tokens.js';
import { Stage } from '../canvas/Stage.js';
import { useEditor, useViewport } from '../editorContext.js';
import { CropOverlay } from './CropOverlay.js';
import { getAspectRatio, getStageRect, setStageRect } from './cropParams.js';
import { dragCropRect, findCropHandle } from './cropRect.js';
import { useCropTarget } from './useCropTarget.js';

/** Shows the crop box over the whole photo. `onChange(patch)` is called when a drag ends. */
export function CropStage({ params, onChange }) {
  const { draft } = useEditor();
  const viewport = useViewport();
  const { imageRect } = viewport;
  const isShortScreen = useIsShortScreen();
  const dragRef = useRef(null);
  const [livePatch, setLivePatch] = useState(null);
  const liveParams = { ...params, ...livePatch };
  const storedRect = getStageRect(params, imageRect);
  const outputSize = getCropGeometry(liveParams, draft);
  const screenReaderTarget = useCropTarget({ rect: storedRect, outputSize, onDrag: commitDrag });

  function startDrag({ screen: startPoint }) {
    const handle = findCropHandle(storedRect, startPoint);
    dragRef.current = handle && { handle, startPoint };
  }

  function getDragPatch(drag, point) {
    if (!drag) return null;
    const { handle, startPoint } = drag;
    const pointsPerPixel = getLongEdge(imageRect) / getLongEdge(draft);
    const rect = dragCropRect(storedRect, {
      handle,
      translation: { x: point.x - startPoint.x, y: point.y - startPoint.y },
      bounds: imageRect,
      aspectRatio: getAspectRatio(params, draft),
      minEdge: Math.max(TOUCH_TARGET_SIZE, MIN_PHOTO_EDGE * pointsPerPixel),
    });
    return setStageRect(params, rect, imageRect);
  }

  function commitDrag(drag, point) {
    const patch = getDragPatch(drag, point);
    setLivePatch(null);
    if (patch) onChange(patch);
  }

  return (
    <Stage
      padding={isShortScreen ? spacing.md : spacing.xl}
      screenReaderTarget={screenReaderTarget}
      onDragStart={startDrag}
      onDragMove={(touch) => setLivePatch(getDragPatch(dragRef.current, touch.screen))}
      onDragEnd={(touch) => commitDrag(dragRef.current, touch.screen)}
      onDragCancel={() => setLivePatch(null)}
    >
      <CropOverlay
        rect={getStageRect(liveParams, imageRect)}
        viewport={viewport}
        outputSize={outputSize}
      />
    </Stage>
  );
}
