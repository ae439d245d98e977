// The Functions emulator's entry. dev/backend/backend.js sets the DAPPLE_* variables.
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFunctions } from '../../functions/src/createFunctions.js';
import { createSmtpMailer } from '../../functions/src/mail/smtpMailer.js';
import { createPmtilesSource } from '../../functions/src/map/pmtilesSource.js';
import { getFunctionsUrl, getPorts } from '../addresses.js';
import { createLoopbackNetworkAccess } from '../networks/loopbackNetworkAccess.js';
import { createDirectoryBlobStore } from './directoryBlobStore.js';
import { createNaturalEarthSource } from './naturalEarthSource.js';

// The emulator does not pass this on to the process that discovers the functions.
process.env.METADATA_SERVER_DETECTION = 'none';

// That process has none of these variables either, and runs no function.
const {
  DAPPLE_HOST,
  DAPPLE_PORT_BASE,
  DAPPLE_DATA_DIRECTORY = tmpdir(),
  MAP_ARCHIVE_URL,
} = process.env;
const portBase = Number(DAPPLE_PORT_BASE);
const ports = getPorts(portBase);

export const { api, media, web, tiles, tasks, cleanup } = createFunctions({
  blobStore: createDirectoryBlobStore(path.join(DAPPLE_DATA_DIRECTORY, 'blobs')),
  mailer: createSmtpMailer({
    url: `smtp://127.0.0.1:${ports.smtp}`,
    from: 'Dapple <hello@example.com>',
  }),
  tileSource: MAP_ARCHIVE_URL ? createPmtilesSource(MAP_ARCHIVE_URL) : createNaturalEarthSource(),
  networkAccess: createLoopbackNetworkAccess({ ports, browserHost: DAPPLE_HOST }),
  config: {
    webUrl: `${getFunctionsUrl(DAPPLE_HOST, portBase)}/web`,
    operatorEmail: 'operator@example.com',
    tokenSecret: 'development-only-secret-for-fake-networks',
    appLinks: {
      iosAppId: 'TEAMID1234.app.dapple.dev',
      androidPackage: 'app.dapple.dev',
      androidFingerprints: [],
    },
  },
});
