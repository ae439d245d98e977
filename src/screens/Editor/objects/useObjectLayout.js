import { useServices } from '../../../hooks/useServices.js';
import { useEditor, useViewport } from '../editorContext.js';
import { getObjectLayout } from './objectLayout.js';

/** Returns `getLayout(operation)` for the current viewport. */
export function useObjectLayout() {
  const { imagingRuntime: runtime } = useServices();
  const { draft } = useEditor();
  const viewport = useViewport();
  return (operation) => getObjectLayout(operation, { runtime, viewport, sourceSize: draft });
}
