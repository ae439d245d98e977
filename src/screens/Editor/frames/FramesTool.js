import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';

import { FRAME_STYLES } from '../../../imaging/frames/frameStyles.js';
import { withParams } from '../../../store/editSession.js';
import { darkColors } from '../../../styles/palette.js';
import { Stage } from '../canvas/Stage.js';
import { ColorStrip } from '../controls/ColorStrip.js';
import { OptionStrip } from '../controls/OptionStrip.js';
import { OptionTile } from '../controls/OptionTile.js';
import { ParamSlider } from '../controls/ParamSlider.js';
import { ToolControls } from '../controls/ToolControls.js';
import { useEditor } from '../editorContext.js';
import { FrameThumbnail } from './FrameThumbnail.js';

export const FRAME_LABELS = {
  rounded: 'Rounded',
  instant: 'Instant',
  ornate: 'Ornate',
  blossom: 'Blossom',
  film: 'Film',
  hearts: 'Hearts',
  lace: 'Lace',
  gallery: 'Gallery',
  stars: 'Stars',
  stamp: 'Stamp',
  neon: 'Neon',
  deco: 'Deco',
  torn: 'Torn',
};

const NEUTRAL_OPERATION = { tool: 'brightness', params: { strength: 50 } };

export function FramesTool() {
  const { renderer, activeOperation, createOperation, commitOperation, removeOperation } =
    useEditor();
  const [photoUri] = useState(() => renderer.renderEffectThumbnail(NEUTRAL_OPERATION));
  const operation = activeOperation ?? createOperation('frame');
  const { style, color } = operation.params;
  const selectedStyle = activeOperation?.params.style;

  function changeFrame(patch) {
    commitOperation(withParams(operation, patch));
  }

  function removeFrame() {
    if (activeOperation) removeOperation(activeOperation.id);
  }

  return (
    <>
      <Stage />
      <ToolControls>
        <OptionStrip selectedIndex={Object.keys(FRAME_LABELS).indexOf(selectedStyle) + 1}>
          <OptionTile label="None" isSelected={!activeOperation} onPress={removeFrame}>
            <Ban color={darkColors.textSecondary} />
          </OptionTile>
          {Object.entries(FRAME_LABELS).map(([frameStyle, label]) => (
            <OptionTile
              key={frameStyle}
              label={label}
              isSelected={frameStyle === selectedStyle}
              onPress={() => changeFrame({ style: frameStyle })}
            >
              <FrameThumbnail frameStyle={frameStyle} color={color} photoUri={photoUri} />
            </OptionTile>
          ))}
        </OptionStrip>
        <ColorStrip
          label="Frame color"
          value={color ?? FRAME_STYLES[style].defaultColor}
          onChange={(nextColor) => changeFrame({ color: nextColor })}
        />
        <ParamSlider operation={activeOperation} />
      </ToolControls>
    </>
  );
}
