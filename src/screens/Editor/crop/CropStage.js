import { useRef, useState } from 'react';

import { getCropGeometry } from '../../../imaging/geometry/cropGeometry.js';
import { MIN_PHOTO_EDGE } from '../../../imaging/limits.js';
import { getLongEdge } from '../../../imaging/sizes.js';
import { spacing, TOUCH_TARGET_SIZE } from '../../../styles/tokens.js';
import { Stage } from '../canvas/Stage.js';
import { useEditor, useViewport } from '../editorContext.js';
import { CropOverlay } from './CropOverlay.js';
import { getAspectRatio, getStageRect, setStageRect } from './cropParams.js';
import { dragCropRect, findCropHandle } from './cropRect.js';

/** Shows the crop box over the whole photo. `onChange(patch)` is called when a drag ends. */
export function CropStage({ params, onChange }) {
  const { draft } = useEditor();
  const viewport = useViewport();
  const { imageRect } = viewport;
  const dragRef = useRef(null);
  const [livePatch, setLivePatch] = useState(null);
  const liveParams = { ...params, ...livePatch };
  const storedRect = getStageRect(params, imageRect);

  function startDrag({ screen: startPoint }) {
    const handle = findCropHandle(storedRect, startPoint);
    dragRef.current = handle && { handle, startPoint };
  }

  function getDragPatch({ screen: point }) {
    if (!dragRef.current) return null;
    const { handle, startPoint } = dragRef.current;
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

  function commitDrag(touch) {
    const patch = getDragPatch(touch);
    setLivePatch(null);
    if (patch) onChange(patch);
  }

  return (
    <Stage
      padding={spacing.xl}
      hasButtons={false}
      onDragStart={startDrag}
      onDragMove={(touch) => setLivePatch(getDragPatch(touch))}
      onDragEnd={commitDrag}
      onDragCancel={() => setLivePatch(null)}
    >
      <CropOverlay
        rect={getStageRect(liveParams, imageRect)}
        viewport={viewport}
        outputSize={getCropGeometry(liveParams, draft)}
      />
    </Stage>
  );
}
