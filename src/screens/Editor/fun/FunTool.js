import { useState } from 'react';
import { getDefaultParams } from '../../../imaging/tools/registry.js';
import { CircleOutlines } from '../canvas/CircleOutlines.js';
import { getCenterSourcePoint } from '../canvas/points.js';
import { Stage } from '../canvas/Stage.js';
import { StageLabel } from '../canvas/StageLabel.js';
import { ActiveOperationActions } from '../controls/ActiveOperationActions.js';
import { PanelHint } from '../controls/PanelHint.js';
import { ParamSlider } from '../controls/ParamSlider.js';
import { SliderRow } from '../controls/SliderRow.js';
import { ToolControls } from '../controls/ToolControls.js';
import { ToolStrip } from '../controls/ToolStrip.js';
import { useEditor, useViewport } from '../editorContext.js';
import { MIN_RADIUS } from './distortionParams.js';
import { DISTORTIONS } from './distortions.js';
import { MirrorDirections } from './MirrorDirections.js';
import { useDistortionGestures } from './useDistortionGestures.js';
import { useDistortionTarget } from './useDistortionTarget.js';

const DEFAULT_PUSH_SIZE = 50;
const SEGMENT_SLIDER = { label: 'Segments', param: 'segmentCount', minimum: 3, maximum: 12 };
const RADIUS_SLIDER = {
  label: 'Size',
  param: 'radius',
  minimum: MIN_RADIUS * 100,
  toSliderValue: (radius) => radius * 100,
  toParamValue: (sliderValue) => sliderValue / 100,
};

function getInitialParams(tool, viewport) {
  // Big eyes waits for the user to mark the eyes, as default positions would rarely be on them.
  if (tool === 'bigEyes') return { centers: [] };
  return getDefaultParams(tool).center ? { center: getCenterSourcePoint(viewport) } : {};
}

export function FunTool() {
  const { activeOperation: operation, replaceActiveTool } = useEditor();
  const viewport = useViewport();
  const [pushSize, setPushSize] = useState(DEFAULT_PUSH_SIZE);
  const [touchedDistortion, setTouchedDistortion] = useState(null);
  const gestures = useDistortionGestures(pushSize);
  const screenReaderTarget = useDistortionTarget(gestures.handlers);
  const distortion = DISTORTIONS.find(({ tool }) => tool === operation?.tool);
  const isHintVisible = distortion && distortion !== touchedDistortion;

  function commitPushSize(size) {
    gestures.resetCircles();
    setPushSize(size);
  }

  function renderShapeControl() {
    switch (operation?.tool) {
      case undefined:
        return <PanelHint>Tap a distortion, then place it on the photo.</PanelHint>;
      case 'faceWarp':
        return (
          <SliderRow
            label="Size"
            value={pushSize}
            minimum={10}
            onChange={gestures.showPushSize}
            onCommit={commitPushSize}
          />
        );
      case 'mirror':
        return <MirrorDirections operation={operation} />;
      case 'kaleidoscope':
        return <ParamSlider key="segments" operation={operation} {...SEGMENT_SLIDER} />;
      default:
        return (
          <ParamSlider operation={operation} onPreview={gestures.showHandles} {...RADIUS_SLIDER} />
        );
    }
  }

  return (
    <>
      <Stage
        screenReaderTarget={screenReaderTarget}
        onPress={() => setTouchedDistortion(distortion)}
        {...gestures.handlers}
      >
        <CircleOutlines circles={gestures.circles} />
        {isHintVisible && <StageLabel>{distortion.hint}</StageLabel>}
      </Stage>
      <ToolControls actions={operation && <ActiveOperationActions />}>
        <ToolStrip
          options={DISTORTIONS}
          selectedTool={operation?.tool}
          onSelect={(tool) => replaceActiveTool(tool, getInitialParams(tool, viewport))}
        />
        {renderShapeControl()}
        <ParamSlider operation={operation} />
      </ToolControls>
    </>
  );
}
