import express from 'express';
import { Timestamp } from 'firebase-admin/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { createContext } from './createContext.js';
import { dispatchAction } from './framework/dispatchAction.js';
import { deleteDocuments } from './framework/documents.js';
import { toHttpsError } from './framework/errors.js';
import { createTileHandler } from './map/tileHandler.js';
import { deleteExpiredUploads } from './media/deleteExpiredUploads.js';
import { createMediaApp } from './media/mediaApp.js';
import { actions, expiringCollections, routerFactories, tasks } from './registry.js';

const TASK_RETRY_CONFIG = { maxAttempts: 10, minBackoffSeconds: 10, maxBackoffSeconds: 600 };

function createWebApp(context) {
  const app = express().disable('x-powered-by');
  routerFactories.forEach((createRouter) => app.use(createRouter(context)));
  return app;
}

async function runCleanup(context) {
  for (const collectionId of expiringCollections) {
    const collection = context.firestore.collection(collectionId);
    await deleteDocuments(collection.where('expiresAt', '<=', Timestamp.now()));
  }
  await deleteExpiredUploads(context);
}

/**
 * Returns the deployable functions. `services` is `{ blobStore, mailer, tileSource,
 * networkAccess, config }`. There are few functions because each has a cold start of its own.
 */
export function createFunctions(services) {
  const context = createContext(services);
  return {
    api: onCall({ memory: '1GiB', timeoutSeconds: 540 }, (request) =>
      dispatchAction(context, actions, request).catch((error) => {
        throw toHttpsError(error);
      }),
    ),
    media: onRequest(
      { cors: true, memory: '2GiB', concurrency: 40, timeoutSeconds: 300 },
      createMediaApp(context),
    ),
    web: onRequest({ memory: '512MiB' }, createWebApp(context)),
    tiles: onRequest({ cors: true, memory: '512MiB' }, createTileHandler(context)),
    tasks: onTaskDispatched(
      { memory: '1GiB', concurrency: 20, timeoutSeconds: 540, retryConfig: TASK_RETRY_CONFIG },
      ({ data }) => tasks[data.name](context, data.payload),
    ),
    cleanup: onSchedule(
      { schedule: 'every day 03:00', memory: '512MiB', timeoutSeconds: 1800 },
      () => runCleanup(context),
    ),
  };
}
