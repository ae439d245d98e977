import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FlipHorizontal from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';

import { getTool } from '../../../imaging/tools/registry.js';
import { withParams } from '../../../store/editSession.js';
import { Stage } from '../canvas/Stage.js';
import { useEditor, useViewport } from '../editorContext.js';
import { getObjectTarget } from './getObjectTarget.js';
import { ObjectHandles } from './ObjectHandles.js';
import { containsPoint, isOnHandle } from './objectLayout.js';
import { dragObject } from './objectTransforms.js';
import { useObjectGestures } from './useObjectGestures.js';
import { useObjectLayout } from './useObjectLayout.js';

const DUPLICATE_OFFSET = { from: { x: 0, y: 0 }, to: { x: 32, y: 32 } };

/** Selects and transforms text and stickers. `onTapPhoto(point)` is a tap with nothing selected. */
export function ObjectStage({ areHandlesVisible, onAdjustingChange, onEditText, onTapPhoto }) {
  const editor = useEditor();
  const { operations, activeOperation, activateOperation, commitOperation } = editor;
  const viewport = useViewport();
  const getLayout = useObjectLayout();
  const activeLayout = activeOperation && getLayout(activeOperation);
  const gestureHandlers = useObjectGestures({ activeLayout, findLayoutAt, onAdjustingChange });

  function findLayoutAt(point) {
    return operations
      .filter(({ tool }) => getTool(tool).kind === 'object')
      .map(getLayout)
      .findLast((layout) => containsPoint(layout, point));
  }

  function selectAtTouch({ screen: point, isOnPhoto }) {
    const handles = activeLayout?.handles ?? {};
    const handleName = Object.keys(handles).find((name) => isOnHandle(handles[name], point));
    if (handleName) {
      // On Android the stage receives the taps on a button's transparent margin.
      getCornerButtons(activeOperation)[handleName]?.onPress();
      return;
    }
    const operation = findLayoutAt(point)?.operation ?? null;
    if (operation !== activeOperation) activateOperation(operation?.id ?? null);
    else if (operation?.tool === 'text') onEditText(operation);
    else if (!operation && isOnPhoto) onTapPhoto?.(point);
  }

  function changeActiveObject(patch) {
    commitOperation(withParams(activeOperation, patch));
  }

  function flipSticker() {
    changeActiveObject({ isFlipped: !activeOperation.params.isFlipped });
  }

  function duplicateSticker() {
    const { id } = editor.createOperation('sticker');
    commitOperation(
      withParams({ ...activeOperation, id }, dragObject(activeLayout, DUPLICATE_OFFSET, viewport)),
    );
  }

  function getCornerButtons({ id, tool }) {
    const topRight = {
      icon: X,
      label: `Delete ${tool}`,
      onPress: () => editor.removeOperation(id),
    };
    if (tool === 'text') {
      return {
        topLeft: { icon: Pencil, label: 'Edit text', onPress: () => onEditText(activeOperation) },
        topRight,
      };
    }
    return {
      topLeft: { icon: FlipHorizontal, label: 'Flip sticker', onPress: flipSticker },
      topRight,
      bottomLeft: { icon: CopyPlus, label: 'Duplicate sticker', onPress: duplicateSticker },
    };
  }

  return (
    <Stage
      screenReaderTarget={
        activeLayout && getObjectTarget(activeLayout, viewport, changeActiveObject)
      }
      onTap={selectAtTouch}
      {...gestureHandlers}
    >
      {activeLayout && areHandlesVisible && (
        <ObjectHandles layout={activeLayout} buttons={getCornerButtons(activeOperation)} />
      )}
    </Stage>
  );
}
