import { useEditor } from '../editorContext.js';
import { GestureArea } from './GestureArea.js';
import { StageLabel } from './StageLabel.js';

/** A tool's GestureArea. A label replaces `children` while the original photo is shown. */
export function Stage({ padding, screenReaderTarget, children, ...handlers }) {
  const { isMaskToolOpen, isComparing } = useEditor();
  return (
    <GestureArea
      testID="stage"
      isActive={!isMaskToolOpen}
      padding={padding}
      handlers={handlers}
      screenReaderTarget={screenReaderTarget}
    >
      {isComparing ? <StageLabel>Original</StageLabel> : children}
    </GestureArea>
  );
}
