import { actions as accountActions } from './accounts/actions.js';
import { actions as albumActions } from './albums/actions.js';
import { actions as commentActions } from './comments/actions.js';
import { actions as crossPostActions } from './crossPosts/actions.js';
import { actions as friendshipActions } from './friendships/actions.js';
import { actions as mailActions } from './mail/actions.js';
import { actions as mapActions } from './map/actions.js';
import { actions as postActions } from './posts/actions.js';
import { actions as reportActions } from './reports/actions.js';

/** What the `api` callable runs, by name. */
export const actions = {
  ...accountActions,
  ...albumActions,
  ...commentActions,
  ...crossPostActions,
  ...friendshipActions,
  ...mailActions,
  ...mapActions,
  ...postActions,
  ...reportActions,
};
