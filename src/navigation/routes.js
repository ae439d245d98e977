import { accountRoutes } from './routes/accountRoutes.js';
import { albumRoutes } from './routes/albumRoutes.js';
import { editorRoutes } from './routes/editorRoutes.js';
import { libraryRoutes } from './routes/libraryRoutes.js';
import { networkRoutes } from './routes/networkRoutes.js';
import { postRoutes } from './routes/postRoutes.js';

/** The screens above the tabs, as `{ RouteName: { component, options?, getId?, path? } }`. */
export const stackRoutes = {
  ...libraryRoutes,
  ...editorRoutes,
  ...postRoutes,
  ...albumRoutes,
  ...accountRoutes,
  ...networkRoutes,
};
