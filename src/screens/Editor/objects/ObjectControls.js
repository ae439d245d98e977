import { useState } from 'react';

import { clamp } from '../../../imaging/sizes.js';
import { ApplyToRow } from '../controls/ApplyToRow.js';
import { PanelHint } from '../controls/PanelHint.js';
import { PanelRow } from '../controls/PanelRow.js';
import { PanelSegments } from '../controls/PanelSegments.js';
import { ParamSlider } from '../controls/ParamSlider.js';
import { useEditor, useViewport } from '../editorContext.js';
import { getMaxSize, MIN_SIZE_PERCENT } from './objectTransforms.js';

const SETTINGS = [
  { value: 'size', label: 'Size' },
  { value: 'strength', label: 'Strength' },
  { value: 'applyTo', label: 'Apply to' },
];

function SizeSlider({ operation, onAdjustingChange }) {
  const sizePerPercent = getMaxSize(operation.tool, useViewport()) / 100;
  return (
    <ParamSlider
      operation={operation}
      label="Size"
      param="size"
      minimum={MIN_SIZE_PERCENT}
      toSliderValue={(size) => clamp(size / sizePerPercent, MIN_SIZE_PERCENT, 100)}
      toParamValue={(percent) => percent * sizePerPercent}
      onPreview={() => onAdjustingChange(true)}
      onRelease={() => onAdjustingChange(false)}
    />
  );
}

/** The settings that text and stickers share. `hint` replaces a slider while none is selected. */
export function ObjectControls({ hint, onAdjustingChange }) {
  const { activeOperation } = useEditor();
  const [setting, setSetting] = useState('size');

  function renderSetting() {
    if (setting === 'applyTo') return <ApplyToRow />;
    if (!activeOperation) return <PanelHint>{hint}</PanelHint>;
    if (setting === 'strength') return <ParamSlider operation={activeOperation} />;
    return <SizeSlider operation={activeOperation} onAdjustingChange={onAdjustingChange} />;
  }

  return (
    <>
      <PanelRow>
        <PanelSegments label="Setting" options={SETTINGS} value={setting} onChange={setSetting} />
      </PanelRow>
      {renderSetting()}
    </>
  );
}
