import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { createContext } from './createContext.js';
import { toHttpsError } from './framework/errors.js';
import { createTileHandler } from './map/tileHandler.js';

const TASK_RETRY_CONFIG = { maxAttempts: 10, minBackoffSeconds: 10, maxBackoffSeconds: 600 };

/**
 * Returns the deployable functions. `services` is `{ blobStore, mailer, tileSource,
 * networkAccess, config }`. Each function has a cold start of its own, in which this module
 * loads, so there are few of them and each imports only its own code.
 */
export function createFunctions(services) {
  const context = createContext(services);
  let mediaApp;
  let webApp;

  async function runAction(request) {
    const { actions } = await import('./actionRegistry.js');
    const { dispatchAction } = await import('./framework/dispatchAction.js');
    return dispatchAction(context, actions, request).catch((error) => {
      throw toHttpsError(error);
    });
  }

  async function serveMedia(request, response) {
    const { createMediaApp } = await import('./media/mediaApp.js');
    mediaApp ??= createMediaApp(context);
    mediaApp(request, response);
  }

  async function serveWeb(request, response) {
    const { createWebApp } = await import('./webApp.js');
    webApp ??= createWebApp(context);
    webApp(request, response);
  }

  async function runQueuedTask({ data }) {
    const { tasks } = await import('./taskRegistry.js');
    await tasks[data.name](context, data.payload);
  }

  async function runDailyCleanup() {
    const { runCleanup } = await import('./cleanup.js');
    await runCleanup(context);
  }

  return {
    api: onCall({ memory: '1GiB', timeoutSeconds: 540 }, runAction),
    media: onRequest(
      { cors: true, memory: '2GiB', concurrency: 40, timeoutSeconds: 300 },
      serveMedia,
    ),
    web: onRequest({ memory: '512MiB' }, serveWeb),
    tiles: onRequest({ cors: true, memory: '512MiB' }, createTileHandler(context)),
    tasks: onTaskDispatched(
      { memory: '1GiB', concurrency: 20, timeoutSeconds: 540, retryConfig: TASK_RETRY_CONFIG },
      runQueuedTask,
    ),
    cleanup: onSchedule(
      { schedule: 'every day 03:00', memory: '512MiB', timeoutSeconds: 1800 },
      runDailyCleanup,
    ),
  };
}
