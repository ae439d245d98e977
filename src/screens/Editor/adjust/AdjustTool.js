import Contrast from 'lucide-react-native/icons/contrast';
import Droplet from 'lucide-react-native/icons/droplet';
import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Triangle from 'lucide-react-native/icons/triangle';
import { useState } from 'react';
import { getTool } from '../../../imaging/tools/registry.js';
import { Stage } from '../canvas/Stage.js';
import { ActiveOperationActions } from '../controls/ActiveOperationActions.js';
import { ParamSlider } from '../controls/ParamSlider.js';
import { ToolControls } from '../controls/ToolControls.js';
import { ToolStrip } from '../controls/ToolStrip.js';
import { useEditor } from '../editorContext.js';

export const ADJUSTMENTS = [
  { tool: 'brightness', label: 'Brightness', icon: Sun },
  { tool: 'contrast', label: 'Contrast', icon: Contrast },
  { tool: 'saturation', label: 'Saturation', icon: Droplet },
  { tool: 'temperature', label: 'Warmth', icon: Thermometer },
  { tool: 'hue', label: 'Hue', icon: Palette },
  { tool: 'highlights', label: 'Highlights', icon: Sunrise },
  { tool: 'shadows', label: 'Shadows', icon: Moon },
  { tool: 'sharpness', label: 'Sharpness', icon: Triangle },
];

function hasSameArea(operation, { maskId, isMaskInverted }) {
  return operation.maskId === maskId && (!maskId || operation.isMaskInverted === isMaskInverted);
}

/** Each adjustment has one operation per area, so returning to a slider shows its earlier value. */
export function AdjustTool() {
  const { operations, activeOperation, maskTarget, createOperation, activateOperation } =
    useEditor();
  const [selectedTool, setSelectedTool] = useState(ADJUSTMENTS[0].tool);
  if (activeOperation && activeOperation.tool !== selectedTool)
    setSelectedTool(activeOperation.tool);

  const findAdjustment = (tool) =>
    operations.findLast(
      (operation) => operation.tool === tool && hasSameArea(operation, maskTarget),
    );
  const { neutralStrength } = getTool(selectedTool);
  const operation =
    activeOperation ??
    findAdjustment(selectedTool) ??
    createOperation(selectedTool, { strength: neutralStrength ?? 0 });
  const options = ADJUSTMENTS.map((option) => ({
    ...option,
    hasBadge: Boolean(findAdjustment(option.tool)),
  }));

  function selectTool(tool) {
    setSelectedTool(tool);
    activateOperation(findAdjustment(tool)?.id);
  }

  return (
    <>
      <Stage />
      <ToolControls actions={activeOperation && <ActiveOperationActions />}>
        <ToolStrip options={options} selectedTool={selectedTool} onSelect={selectTool} />
        <ParamSlider key={selectedTool} operation={operation} detent={neutralStrength} />
      </ToolControls>
    </>
  );
}
