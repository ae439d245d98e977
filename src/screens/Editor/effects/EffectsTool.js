import { Stage } from '../canvas/Stage.js';
import { ActiveOperationActions } from '../controls/ActiveOperationActions.js';
import { PanelHint } from '../controls/PanelHint.js';
import { ToolControls } from '../controls/ToolControls.js';
import { useEditor } from '../editorContext.js';
import { EffectSettings } from './EffectSettings.js';
import { EffectStrip } from './EffectStrip.js';

function getHint({ operations, maskTarget }) {
  if (operations.length > 0) return 'Your edits are kept. Tap an effect to add it.';
  if (maskTarget.maskId) return 'Your selection is ready. Now tap an effect.';
  return 'Tap an effect to try it.';
}

export function EffectsTool() {
  const editor = useEditor();
  const { activeOperation } = editor;
  return (
    <>
      <Stage />
      <ToolControls actions={activeOperation && <ActiveOperationActions />}>
        <EffectStrip />
        {activeOperation ? (
          <EffectSettings key={activeOperation.tool} operation={activeOperation} />
        ) : (
          <PanelHint>{getHint(editor)}</PanelHint>
        )}
      </ToolControls>
    </>
  );
}
