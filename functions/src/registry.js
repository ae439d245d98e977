import { actions as accountActions } from './accounts/actions.js';
import { createRouter as createAccountRouter } from './accounts/routes.js';
import { tasks as accountTasks } from './accounts/tasks.js';
import { tasks as activityTasks } from './activity/tasks.js';
import { actions as albumActions } from './albums/actions.js';
import { tasks as albumTasks } from './albums/tasks.js';
import { actions as commentActions } from './comments/actions.js';
import { actions as crossPostActions } from './crossPosts/actions.js';
import { tasks as crossPostTasks } from './crossPosts/tasks.js';
import { tasks as feedTasks } from './feed/tasks.js';
import { actions as friendshipActions } from './friendships/actions.js';
import { tasks as friendshipTasks } from './friendships/tasks.js';
import { createRouter as createLinkRouter } from './links/routes.js';
import { actions as mailActions } from './mail/actions.js';
import { tasks as mailTasks } from './mail/tasks.js';
import { actions as mapActions } from './map/actions.js';
import { tasks as mediaTasks } from './media/tasks.js';
import { actions as postActions } from './posts/actions.js';
import { tasks as postTasks } from './posts/tasks.js';
import { actions as reportActions } from './reports/actions.js';
import { tasks as reportTasks } from './reports/tasks.js';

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

/** What the task queue runs, by name. A task runs at least once, so each is idempotent. */
export const tasks = {
  ...accountTasks,
  ...activityTasks,
  ...albumTasks,
  ...crossPostTasks,
  ...feedTasks,
  ...friendshipTasks,
  ...mailTasks,
  ...mediaTasks,
  ...postTasks,
  ...reportTasks,
};

/** Factories of the express routers that the `web` function serves. */
export const routerFactories = [createAccountRouter, createLinkRouter];

/** Collections whose documents `cleanup` deletes once their `expiresAt` has passed. */
export const expiringCollections = [
  'magicLinkCodes',
  'mails',
  'networkApps',
  'networkLinkRequests',
  'rateLimits',
];
