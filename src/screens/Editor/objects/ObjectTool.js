import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useIsShortScreen } from '../../../hooks/useIsShortScreen.js';
import { getDefaultParams } from '../../../imaging/tools/registry.js';
import { withParams } from '../../../store/editSession.js';
import { ActionButton } from '../controls/ActionButton.js';
import { ColorStrip } from '../controls/ColorStrip.js';
import { StripRow } from '../controls/StripRow.js';
import { ToolControls } from '../controls/ToolControls.js';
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
  const isShortScreen = useIsShortScreen();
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

  function renderPicker(trailing) {
    if (!isTextRail) return <StickerPicker onChoose={addSticker} />;
    return (
      <StripRow trailing={trailing}>
        <BubbleStylePicker
          value={textParams.style}
          onChange={(style) => changeTextParams({ style })}
        />
      </StripRow>
    );
  }

  const addTextButton = (
    <ActionButton
      icon={Plus}
      label="Add text"
      isIconOnly={isShortScreen}
      onPress={() => addText()}
    />
  );

  return (
    <>
      <ObjectStage
        areHandlesVisible={!isAdjusting && !composer.isOpen}
        onAdjustingChange={setIsAdjusting}
        onEditText={composer.openComposer}
        onTapPhoto={isTextRail ? addText : undefined}
      />
      <ToolControls
        key={railId}
        actions={isTextRail && addTextButton}
        renderFirstRow={renderPicker}
      >
        {isTextRail && (
          <ColorStrip
            label="Text color"
            value={textParams.color}
            onChange={(color) => changeTextParams({ color })}
          />
        )}
        <ObjectControls
          hint={isTextRail ? 'Tap the photo to place a bubble.' : 'Tap a sticker to add it.'}
          onAdjustingChange={setIsAdjusting}
        />
      </ToolControls>
      <TextComposer {...composer} />
    </>
  );
}
