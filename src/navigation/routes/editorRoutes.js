import { EditorScreen } from '../../screens/Editor/EditorScreen.js';

export const editorRoutes = {
  // The iOS back swipe would take over a brush stroke or a slider drag.
  Editor: { component: EditorScreen, options: { gestureEnabled: false, animation: 'fade' } },
};
