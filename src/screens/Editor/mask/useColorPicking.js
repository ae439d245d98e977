import { useRef, useState } from 'react';
import { useServices } from '../../../hooks/useServices.js';
import { MAX_MASK_COLOR_COUNT } from '../../../imaging/limits.js';
import { isDistinctColor } from '../../../imaging/masks/colorDistance.js';
import { createId } from '../../../utilities/createId.js';
import { useEditor } from '../editorContext.js';
import { runWithErrorToast } from '../runWithErrorToast.js';
import { useMagnifier } from './Magnifier.js';
import { addColors, getSwatches, removeSwatch, setSwatchTolerance } from './maskChanges.js';

const DEFAULT_TOLERANCE = 30;

/** Color mode. One tap, drag or main color adds one swatch and is one undo step. */
export function useColorPicking({ mask, operationId, getLatestMask, commitMask, drawSelection }) {
  const { draft, renderer } = useEditor();
  const { haptics } = useServices();
  const magnifier = useMagnifier(operationId);
  const [mainColors] = useState(renderer.findMainColors);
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

  function commitSwatch(swatchId, pickedMask) {
    haptics.playSelection();
    setSelectedSwatchId(swatchId);
    commitMask(pickedMask);
  }

  function commitPick() {
    const pick = activePick.current;
    activePick.current = null;
    magnifier.hidePoint();
    if (pick && pick.pickedMask !== getLatestMask()) commitSwatch(pick.swatchId, pick.pickedMask);
  }

  function cancelPick() {
    activePick.current = null;
    drawSelection({ mask: getLatestMask() });
  }

  function pickColor(touch) {
    beginPick(touch);
    commitPick();
  }

  // The swatch of a main color has the color's name as its id.
  const hasMainColor = ({ name }) => swatches.some(({ swatchId }) => swatchId === name);

  function toggleMainColor(mainColor) {
    const swatchId = mainColor.name;
    if (hasMainColor(mainColor)) {
      commitMask(removeSwatch(mask, swatchId));
      return;
    }
    const rgbs = renderer.pickMainColorShades(mainColor, nextTolerance);
    commitSwatch(swatchId, addColors(mask, rgbs, { swatchId, tolerance: nextTolerance }));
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
    mainColors,
    hasMainColor,
    toggleMainColor: (mainColor) => runWithErrorToast(() => toggleMainColor(mainColor)),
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
