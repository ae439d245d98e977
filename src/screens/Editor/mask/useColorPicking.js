import { useRef, useState } from 'react';
import { useServices } from '../../../hooks/useServices.js';
import { MAX_MASK_COLOR_COUNT } from '../../../imaging/limits.js';
import { isDistinctColor } from '../../../imaging/masks/colorDistance.js';
import { createId } from '../../../utilities/createId.js';
import { useEditor } from '../editorContext.js';
import { useMagnifier } from './Magnifier.js';
import { addColors, getSwatches, removeSwatch, setSwatchTolerance } from './maskChanges.js';

const DEFAULT_TOLERANCE = 30;

/** Color mode. One tap or drag adds one swatch and is one undo step. */
export function useColorPicking({ mask, operationId, getLatestMask, commitMask, drawSelection }) {
  const { draft, renderer } = useEditor();
  const { haptics } = useServices();
  const magnifier = useMagnifier(operationId);
  const [shouldPickShades, setShouldPickShades] = useState(true);
  const [nextTolerance, setNextTolerance] = useState(DEFAULT_TOLERANCE);
  const [selectedSwatchId, setSelectedSwatchId] = useState(null);
  const activePick = useRef(null);

  const swatches = getSwatches(mask);
  const selectedSwatch =
    swatches.find(({ swatchId }) => swatchId === selectedSwatchId) ?? swatches.at(-1);

  function sampleColor(touch) {
    const rgb = renderer.sampleColor(draft, { point: touch.source, operationId });
    magnifier.showPoint(touch, rgb);
    return rgb;
  }

  function getNewColors(touch, pickedMask) {
    const rgb = sampleColor(touch);
    const isFirstPoint = pickedMask === getLatestMask();
    if (isFirstPoint && shouldPickShades) {
      return renderer.pickShades(draft, {
        point: touch.source,
        operationId,
        tolerance: nextTolerance,
      });
    }
    const pickedRgbs = pickedMask.colors.map((color) => color.rgb);
    return isFirstPoint || isDistinctColor(rgb, pickedRgbs) ? [rgb] : [];
  }

  function extendPick(touch) {
    if (!activePick.current || !touch.isOnPhoto) return;
    const { swatchId, pickedMask } = activePick.current;
    const rgbs = getNewColors(touch, pickedMask);
    if (rgbs.length === 0) return;
    // addColors throws at the limit. Ending the drag first keeps its colors and reports only once.
    if (pickedMask.colors.length >= MAX_MASK_COLOR_COUNT) commitPick();
    const nextMask = addColors(pickedMask, rgbs, { swatchId, tolerance: nextTolerance });
    activePick.current = { swatchId, pickedMask: nextMask };
    drawSelection({ mask: nextMask, isLive: true });
  }

  function beginPick(touch) {
    activePick.current = { swatchId: createId(), pickedMask: getLatestMask() };
    extendPick(touch);
  }

  function commitPick() {
    const pick = activePick.current;
    activePick.current = null;
    magnifier.hidePoint();
    if (!pick || pick.pickedMask === getLatestMask()) return;
    haptics.playSelection();
    setSelectedSwatchId(pick.swatchId);
    commitMask(pick.pickedMask);
  }

  function cancelPick() {
    activePick.current = null;
    drawSelection({ mask: getLatestMask() });
  }

  function pickColor(touch) {
    beginPick(touch);
    commitPick();
  }

  function previewTolerance(tolerance) {
    if (!selectedSwatch) return;
    drawSelection({
      mask: setSwatchTolerance(mask, selectedSwatch.swatchId, tolerance),
      isLive: true,
    });
  }

  function commitTolerance(tolerance) {
    setNextTolerance(tolerance);
    if (selectedSwatch) commitMask(setSwatchTolerance(mask, selectedSwatch.swatchId, tolerance));
  }

  return {
    magnifier,
    swatches,
    selectedSwatch,
    selectSwatch: setSelectedSwatchId,
    removeSelectedSwatch: () => commitMask(removeSwatch(mask, selectedSwatch.swatchId)),
    shouldPickShades,
    setShouldPickShades,
    tolerance: selectedSwatch?.tolerance ?? nextTolerance,
    previewTolerance,
    commitTolerance,
    handlers: {
      onPress: (touch) => touch.isOnPhoto && sampleColor(touch),
      onRelease: magnifier.hidePoint,
      onTap: pickColor,
      onDragStart: beginPick,
      onDragMove: extendPick,
      onDragEnd: commitPick,
      onDragCancel: cancelPick,
    },
  };
}
