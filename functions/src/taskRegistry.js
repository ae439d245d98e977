import { tasks as accountTasks } from './accounts/tasks.js';
import { tasks as activityTasks } from './activity/tasks.js';
import { tasks as albumTasks } from './albums/tasks.js';
import { tasks as crossPostTasks } from './crossPosts/tasks.js';
import { tasks as feedTasks } from './feed/tasks.js';
import { tasks as friendshipTasks } from './friendships/tasks.js';
import { tasks as mailTasks } from './mail/tasks.js';
import { tasks as mediaTasks } from './media/tasks.js';
import { tasks as postTasks } from './posts/tasks.js';
import { tasks as reportTasks } from './reports/tasks.js';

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
