import { useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { getDraftDirectory } from '../../../store/draftFiles.js';
import { createId } from '../../../utilities/createId.js';
import { useEditor, useViewport } from '../editorContext.js';
import { changeMask } from './maskChanges.js';

// `size` is the diameter in screen points, so zooming in gives a finer brush.
const DEFAULT_SETTINGS = { size: 40, softness: 40, isEraser: false, shouldSnapToEdges: false };

/** Brush mode. A stroke is drawn through `drawSelection` and becomes one undo step on release. */
export function useBrush({ operationId, getLatestMask, commitMask, drawSelection, onPaint }) {
  const { draft, renderer } = useEditor();
  const { sourceLongEdge, visibleCenter } = useViewport();
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const outlines = useSharedValue([]);
  const activeStroke = useRef(null);

  const showOutline = (point, size = settings.size) =>
    outlines.set([{ ...point, radius: size / 2 }]);
  const hideOutline = () => outlines.set([]);

  function extendStroke(touch) {
    if (!activeStroke.current) return;
    activeStroke.current.extend(touch.source);
    showOutline(touch.screen);
    drawSelection({ mask: getLatestMask(), stroke: activeStroke.current, isLive: true });
    onPaint();
  }

  function beginStroke(touch) {
    const mask = getLatestMask();
    // While a stored bitmap is still loading, a stroke would start from a blank one.
    if (!renderer.isLoaded(draft, [mask])) return;
    activeStroke.current = renderer.beginStroke(draft, {
      mask,
      operationId,
      radius: settings.size / 2 / sourceLongEdge,
      softness: settings.softness / 100,
      isEraser: settings.isEraser,
      shouldSnapToEdges: settings.shouldSnapToEdges,
    });
    extendStroke(touch);
  }

  function endStroke() {
    const stroke = activeStroke.current;
    activeStroke.current = null;
    // On Android a tap arrives after onRelease, which would leave its outline on the photo.
    hideOutline();
    drawSelection({ mask: getLatestMask() });
    return stroke;
  }

  function commitStroke() {
    const stroke = endStroke();
    if (!stroke) return;
    const brushBitmapUri = `${getDraftDirectory(draft.id)}/${createId()}.png`;
    const paintedMask = changeMask(getLatestMask(), { brushBitmapUri });
    stroke.commit(brushBitmapUri);
    commitMask(paintedMask);
    drawSelection({ mask: paintedMask });
  }

  function paintDot(touch) {
    beginStroke(touch);
    commitStroke();
  }

  function changeSettings(changes) {
    hideOutline();
    setSettings({ ...settings, ...changes });
  }

  return {
    settings,
    outlines,
    changeSettings,
    previewSize: (size) => showOutline(visibleCenter, size),
    handlers: {
      onPress: (touch) => showOutline(touch.screen),
      onRelease: hideOutline,
      onTap: paintDot,
      onDragStart: beginStroke,
      onDragMove: extendStroke,
      onDragEnd: commitStroke,
      onDragCancel: () => endStroke()?.cancel(),
    },
  };
}
