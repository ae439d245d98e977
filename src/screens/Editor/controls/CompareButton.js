import SquareSplitHorizontal from 'lucide-react-native/icons/square-split-horizontal';
import { useEffect } from 'react';
import { IconButton } from '../../../components/IconButton.js';
import { useEditor } from '../editorContext.js';

export function CompareButton({ isFilled }) {
  const { setIsComparing } = useEditor();
  // A button that unmounts while it is held gets no onPressOut.
  useEffect(() => () => setIsComparing(false), [setIsComparing]);

  return (
    <IconButton
      icon={SquareSplitHorizontal}
      label="Hold to compare with the original"
      isFilled={isFilled}
      onPressIn={() => setIsComparing(true)}
      onPressOut={() => setIsComparing(false)}
    />
  );
}
