import { createContext, useContext } from 'react';

export const EditorContext = createContext(null);
export const ViewportContext = createContext(null);

/** Returns the open draft, the `renderer`, the `canvas`, and the state and actions of Workspace. */
export function useEditor() {
  return useContext(EditorContext);
}

/** Returns the mapping between the stage and the source photo; see `createViewport`. */
export function useViewport() {
  return useContext(ViewportContext);
}
