import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
// Imported before the functions, whose logger keeps the console methods that it finds on load.
import { functionLogs } from './functionLogs.js';
import express from 'express';
import { Firestore } from 'firebase-admin/firestore';
import { createDirectoryBlobStore } from '../../dev/functions/directoryBlobStore.js';
import { createContext } from '../../functions/src/createContext.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { assertIndexesDeclared } from './indexUsage.js';
import { createMemoryTaskQueue } from './memoryTaskQueue.js';
import { createTestClient } from './testClient.js';

const DEFAULT_CONFIG = {
  webUrl: 'https://dapple.example',
  operatorEmail: 'operator@example.com',
  supportEmail: 'support@example.com',
  tokenSecret: 'test-secret-with-at-least-32-characters',
  appLinks: {
    iosAppId: 'TEAMID1234.com.example.dapple',
    androidPackage: 'com.example.dapple',
    androidFingerprints: ['AA:BB:CC'],
  },
};

/** Serves the HTTP functions with the body parsing of the Cloud Functions runtime. */
async function serveFunctions({ api, media, web, tiles }) {
  const parserOptions = {
    limit: '32mb',
    verify: (request, response, rawBody) => Object.assign(request, { rawBody }),
  };
  const server = express()
    .use(express.json(parserOptions), express.urlencoded(parserOptions))
    .use(express.raw({ ...parserOptions, type: '*/*' }))
    .use('/api', api)
    .use('/media', media)
    .use('/web', web)
    .use('/tiles', tiles)
    .listen(0, '127.0.0.1');
  // Closing an idle connection would race with a client that reuses it.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return server;
}

async function readAllDocuments(firestore) {
  const rootCollections = await firestore.listCollections();
  const subcollectionIds = ['feed', 'notifications', 'blocks', 'members'];
  const queries = [
    ...rootCollections,
    ...subcollectionIds.map((id) => firestore.collectionGroup(id)),
  ];
  const results = await Promise.all(queries.map((query) => query.get()));
  const snapshots = results.flatMap((result) => result.docs);
  return Object.fromEntries(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

/**
 * Hosts the real functions in this process, on the Auth emulator and a new project of the
 * Firestore emulator. `services` replaces the default stand-ins. `stop` throws if a query needed
 * an index that firestore.indexes.json lacks.
 */
export async function startTestBackend({ config, ...services } = {}) {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('emulator hosts are not set; run this through dev/backend/run.js');
  }
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const blobDirectory = await mkdtemp(path.join(tmpdir(), 'dapple-blobs-'));
  const firestore = new Firestore({ projectId });
  const taskQueue = createMemoryTaskQueue();
  const sentMail = [];
  const clients = [];
  const allServices = {
    firestore,
    taskQueue,
    blobStore: createDirectoryBlobStore(blobDirectory),
    mailer: {
      async sendMail(message) {
        sentMail.push(message);
        return { rejected: [] };
      },
    },
    config: { ...DEFAULT_CONFIG, ...config },
    ...services,
  };
  const functions = createFunctions(allServices);
  const context = createContext(allServices);
  const server = await serveFunctions(functions);

  const backend = {
    projectId,
    context,
    firestore,
    auth: context.auth,
    blobStore: context.blobStore,
    sentMail,
    logs: functionLogs,
    url: `http://127.0.0.1:${server.address().port}`,
    createClient(idToken) {
      clients.push(createTestClient(backend, idToken));
      return clients.at(-1);
    },
    readDocument: async (documentPath) => (await firestore.doc(documentPath).get()).data() ?? null,
    readAllDocuments: () => readAllDocuments(firestore),
    runTasks: () => taskQueue.drain((task) => functions.tasks.run({ data: task })),
    runCleanup: () => functions.cleanup.run({}),
    async stop() {
      server.close();
      server.closeAllConnections();
      await Promise.all(clients.map((client) => client.close()));
      await firestore.terminate();
      await rm(blobDirectory, { recursive: true });
      await assertIndexesDeclared(projectId);
    },
  };
  backend.signedOutUser = backend.createClient();
  return backend;
}
