import FlipHorizontal from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';

import { Chip } from '../../../components/Chip.js';
import { showErrorToast, showToast } from '../../../components/Toasts.js';
import { FULL_BOX } from '../../../imaging/geometry/cropGeometry.js';
import { MAX_STRAIGHTEN_DEGREES } from '../../../imaging/tools/objects/crop.js';
import { withParams } from '../../../store/editSession.js';
import { ActionButton } from '../controls/ActionButton.js';
import { ApplyToRow } from '../controls/ApplyToRow.js';
import { OptionStrip } from '../controls/OptionStrip.js';
import { ParamSlider } from '../controls/ParamSlider.js';
import { ToolPanel } from '../controls/ToolPanel.js';
import { useEditor } from '../editorContext.js';
import { fitToSelection, flipHorizontally, setAspect, turnClockwise } from './cropParams.js';
import { CropStage } from './CropStage.js';

const ASPECTS = [
  'free',
  'original',
  '1:1',
  '4:5',
  '3:2',
  '16:9',
  '9:16',
  '4:3',
  '3:4',
  '2:3',
  '5:4',
];
const ASPECT_LABELS = { free: 'Free', original: 'Original' };
// The range is offset to start at 0, because the slider treats a value of 0 as unset.
const STRAIGHTEN_SLIDER = {
  label: 'Straighten',
  param: 'straightenDegrees',
  maximum: 2 * MAX_STRAIGHTEN_DEGREES,
  toSliderValue: (degrees) => degrees + MAX_STRAIGHTEN_DEGREES,
  toParamValue: (value) => value - MAX_STRAIGHTEN_DEGREES,
  formatValue: (value) => `${value - MAX_STRAIGHTEN_DEGREES}°`,
};

/** While the tool is open, the canvas shows the whole photo, turned but not cut, with no frame. */
export function getUncroppedOperations(operations) {
  return operations
    .filter(({ tool }) => tool !== 'frame')
    .map((operation) =>
      operation.tool === 'crop'
        ? withParams(operation, { box: FULL_BOX, strength: 100 })
        : operation,
    );
}

export function CropTool() {
  const { draft, operations, renderer, activeOperation, createOperation, commitOperation } =
    useEditor();
  const operation = activeOperation ?? createOperation('crop');
  const { params } = operation;
  const [resizedOperation, setResizedOperation] = useState(null);

  function changeCrop(patch, maskId = operation.maskId) {
    commitOperation({ ...withParams(operation, patch), maskId });
  }

  async function fitBoxToMask(mask) {
    if (!mask) {
      changeCrop({ aspect: 'free', box: FULL_BOX }, null);
      return;
    }
    const edit = { operations, masks: draft.masks };
    await renderer.load(edit, [mask]);
    const bounds = renderer.getSelectionBounds(edit, { mask, isMaskInverted: false });
    if (bounds) changeCrop(fitToSelection(params, bounds, draft), mask.id);
    else showToast('The selection is empty, so there is nothing to crop to.');
  }

  const orientationButtons = (
    <>
      <ActionButton
        icon={RotateCw}
        label="Rotate"
        isIconOnly
        onPress={() => changeCrop(turnClockwise(params))}
      />
      <ActionButton
        icon={FlipHorizontal}
        label="Flip"
        isIconOnly
        onPress={() => changeCrop(flipHorizontally(params))}
      />
    </>
  );

  return (
    <>
      <CropStage
        params={resizedOperation?.params ?? params}
        onChange={(patch) => changeCrop(patch, null)}
      />
      <ToolPanel>
        <ApplyToRow
          trailing={orientationButtons}
          onSelectMask={(mask) => fitBoxToMask(mask).catch(showErrorToast)}
        />
        <OptionStrip aria-label="Aspect ratio" selectedIndex={ASPECTS.indexOf(params.aspect)}>
          {ASPECTS.map((aspect) => (
            <Chip
              key={aspect}
              label={ASPECT_LABELS[aspect] ?? aspect}
              isSelected={aspect === params.aspect}
              onPress={() => changeCrop(setAspect(params, aspect, draft), null)}
            />
          ))}
        </OptionStrip>
        <ParamSlider operation={operation} {...STRAIGHTEN_SLIDER} />
        <ParamSlider
          operation={operation}
          label="Size"
          onPreview={setResizedOperation}
          onRelease={() => setResizedOperation(null)}
        />
      </ToolPanel>
    </>
  );
}
