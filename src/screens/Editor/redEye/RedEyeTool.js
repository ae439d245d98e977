import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { showErrorToast } from '../../../components/Toasts.js';
import { useServices } from '../../../hooks/useServices.js';
import { MAX_EYE_COUNT } from '../../../imaging/limits.js';
import { withParams } from '../../../store/editSession.js';
import { formatCount } from '../../../utilities/formatCount.js';
import { CircleOutlines } from '../canvas/CircleOutlines.js';
import { getDistance } from '../canvas/points.js';
import { Stage } from '../canvas/Stage.js';
import { PanelHint } from '../controls/PanelHint.js';
import { ParamSlider } from '../controls/ParamSlider.js';
import { ToolControls } from '../controls/ToolControls.js';
import { useEditor, useViewport } from '../editorContext.js';
import { useCursor } from '../screenReader/useCursor.js';

const MARKER_MARGIN = 6;

function getMarker(eye, viewport) {
  const radius = eye.radius * viewport.sourceLongEdge + MARKER_MARGIN;
  return { ...viewport.toScreenPoint(eye), radius };
}

export function RedEyeTool() {
  const { draft, renderer, activeOperation, createOperation, commitOperation, removeOperation } =
    useEditor();
  const viewport = useViewport();
  const { haptics } = useServices();
  const markers = useSharedValue([]);
  const operation = activeOperation ?? createOperation('redEye');
  const { eyes } = operation.params;
  const cursor = useCursor(operation.id);

  useEffect(() => {
    markers.set(eyes.map((eye) => getMarker(eye, viewport)));
  }, [markers, eyes, viewport]);

  function commitEyes(nextEyes) {
    haptics.playSelection();
    if (nextEyes.length === 0) removeOperation(operation.id);
    else commitOperation(withParams(operation, { eyes: nextEyes }));
  }

  function addEye(point) {
    if (eyes.length >= MAX_EYE_COUNT) {
      showErrorToast(`You can fix up to ${MAX_EYE_COUNT} eyes in a photo.`);
      return;
    }
    const eye = renderer.findRedEye(draft, { point, operationId: operation.id });
    if (eye) commitEyes([...eyes, eye]);
    else showErrorToast('No red eye there. Zoom in and tap the pupil.');
  }

  function toggleEye(touch) {
    const otherEyes = eyes.filter((eye) => {
      const marker = getMarker(eye, viewport);
      return getDistance(marker, touch.screen) > marker.radius;
    });
    if (otherEyes.length < eyes.length) commitEyes(otherEyes);
    else if (touch.isOnPhoto) addEye(touch.source);
  }

  const screenReaderTarget = cursor.createTarget({
    status: `${formatCount(eyes.length, 'eye')} fixed`,
    actions: [
      {
        name: 'activate',
        label: 'Fix or restore the eye here',
        onPerform: () => toggleEye(cursor.touch),
      },
    ],
  });

  return (
    <>
      <Stage screenReaderTarget={screenReaderTarget} onTap={toggleEye}>
        <CircleOutlines circles={markers} />
      </Stage>
      <ToolControls>
        <PanelHint>
          {eyes.length > 0
            ? 'Tap the next eye, or tap a circle to remove it.'
            : 'Tap each red eye. Pinch to zoom in.'}
        </PanelHint>
        <ParamSlider operation={activeOperation} />
      </ToolControls>
    </>
  );
}
