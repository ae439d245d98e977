import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { getDefaultParams } from '../../../imaging/tools/registry.js';
import { withParams } from '../../../store/editSession.js';
import { StageButton } from '../canvas/StageButton.js';
import { ColorStrip } from '../controls/ColorStrip.js';
import { ToolPanel } from '../controls/ToolPanel.js';
import { useEditor, useViewport } from '../editorContext.js';
import { StickerPicker } from '../stickers/StickerPicker.js';
import { BubbleStylePicker } from '../text/BubbleStylePicker.js';
import { TextComposer } from '../text/TextComposer.js';
import { useTextComposer } from '../text/useTextComposer.js';
import { ObjectControls } from './ObjectControls.js';
import { ObjectStage } from './ObjectStage.js';
import { findVacantPoint, getInitialPlacement } from './objectTransforms.js';

/** The Text and Stickers rails. Either one can select and move both kinds of object. */
export function ObjectTool({ railId }) {
  const { draft, operations, activeOperation, createOperation, commitOperation } = useEditor();
  const viewport = useViewport();
  const composer = useTextComposer();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const [newTextParams, setNewTextParams] = useState({ ...getDefaultParams('text'), text: '' });
  const isTextRail = railId === 'text';
  const textParams = activeOperation?.params ?? newTextParams;

  function createObject(tool, params, point = findVacantPoint(operations, viewport)) {
    return createOperation(tool, {
      ...params,
      ...getInitialPlacement(tool, point, { viewport, sourceSize: draft }),
    });
  }

  function addText(point) {
    composer.openComposer(createObject('text', newTextParams, point));
  }

  function addSticker(stickerId) {
    commitOperation(createObject('sticker', { stickerId }));
  }

  function changeTextParams(patch) {
    setNewTextParams({ ...newTextParams, ...patch });
    if (activeOperation) commitOperation(withParams(activeOperation, patch));
  }

  return (
    <>
      <ObjectStage
        areHandlesVisible={!isAdjusting && !composer.isOpen}
        actions={
          isTextRail && (
            <StageButton icon={Plus} label="Add text" text="Add text" onPress={() => addText()} />
          )
        }
        onAdjustingChange={setIsAdjusting}
        onEditText={composer.openComposer}
        onTapPhoto={isTextRail ? addText : undefined}
      />
      <ToolPanel>
        {isTextRail ? (
          <>
            <BubbleStylePicker
              value={textParams.style}
              onChange={(style) => changeTextParams({ style })}
            />
            <ColorStrip
              label="Text color"
              value={textParams.color}
              onChange={(color) => changeTextParams({ color })}
            />
          </>
        ) : (
          <StickerPicker onChoose={addSticker} />
        )}
        <ObjectControls
          hint={isTextRail ? 'Tap the photo to place a bubble.' : 'Tap a sticker to add it.'}
          onAdjustingChange={setIsAdjusting}
        />
      </ToolPanel>
      <TextComposer {...composer} />
    </>
  );
}
