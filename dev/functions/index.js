// The Functions emulator's entry. dev/backend/backend.js sets the DAPPLE_* variables.
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFunctions } from '../../functions/src/createFunctions.js';
import { createSmtpMailer } from '../../functions/src/mail/smtpMailer.js';
import { createPmtilesSource } from '../../functions/src/map/pmtilesSource.js';
import { getFunctionsUrl, getPorts, PROJECT_ID } from '../addresses.js';
import { createLoopbackNetworkAccess } from '../networks/loopbackNetworkAccess.js';
import { createDirectoryBlobStore } from './directoryBlobStore.js';
import { createNaturalEarthSource } from './naturalEarthSource.js';

// Keeps Google's libraries from calling the cloud metadata server. They take the emulator's
// K_SERVICE as proof of one, and the task queue asks it for the service account unless one is set.
process.env.METADATA_SERVER_DETECTION = 'none';
delete process.env.K_SERVICE;
process.env.FIREBASE_CONFIG = JSON.stringify({
  projectId: PROJECT_ID,
  serviceAccountId: 'functions@example.com',
});

// These are unset in the process that only discovers the functions.
const host = process.env.DAPPLE_HOST;
const dataDirectory = process.env.DAPPLE_DATA_DIRECTORY ?? path.join(tmpdir(), 'dapple-discovery');
const mapArchiveUrl = process.env.MAP_ARCHIVE_URL;
const portBase = Number(process.env.DAPPLE_PORT_BASE);
const ports = getPorts(portBase);

export const { api, media, web, tiles, tasks, cleanup } = createFunctions({
  blobStore: createDirectoryBlobStore(path.join(dataDirectory, 'blobs')),
  mailer: createSmtpMailer({
    url: `smtp://127.0.0.1:${ports.smtp}`,
    from: 'Dapple <hello@example.com>',
  }),
  tileSource: mapArchiveUrl ? createPmtilesSource(mapArchiveUrl) : createNaturalEarthSource(),
  networkAccess: createLoopbackNetworkAccess({ ports, browserHost: host }),
  config: {
    webUrl: `${getFunctionsUrl(host, portBase)}/web`,
    operatorEmail: 'operator@example.com',
    supportEmail: 'support@example.com',
    tokenSecret: 'development-only-secret-for-fake-networks',
    appLinks: {
      iosAppId: 'TEAMID1234.app.dapple.dev',
      androidPackage: 'app.dapple.dev',
      androidFingerprints: [],
    },
  },
});
