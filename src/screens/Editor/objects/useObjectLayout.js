import { useServices } from '../../../hooks/useServices.js';
import { useButtonRowOverlap } from '../canvas/buttonRow.js';
import { useEditor, useViewport } from '../editorContext.js';
import { getObjectLayout } from './objectLayout.js';

/** Returns `getLayout(operation)` for the current viewport. */
export function useObjectLayout() {
  const { imagingRuntime: runtime } = useServices();
  const { draft } = useEditor();
  const viewport = useViewport();
  const buttonRowOverlap = useButtonRowOverlap();
  const { width, height } = viewport.stageSize;
  const handleArea = { width, height: height - buttonRowOverlap };
  return (operation) =>
    getObjectLayout(operation, { runtime, viewport, sourceSize: draft, handleArea });
}
