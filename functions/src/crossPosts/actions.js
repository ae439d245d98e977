import { z } from 'zod';

import {
  NETWORK_IDS,
  NETWORKS,
  parseAppPassword,
  parseHandle,
  parseServerHost,
} from '../../shared/networks.js';
import { idSchema } from '../framework/schemas.js';
import { retryCrossPost } from './crossPosts.js';
import { unlinkNetwork } from './linkedNetworks.js';
import { finishOAuthLink, linkWithAppPassword, startOAuthLink } from './linking.js';

const networkSchema = z.enum(NETWORK_IDS);
const textSchema = z.string().min(1).max(4096);

function createNetworkSchema(linkMethod) {
  return z.enum(NETWORK_IDS.filter((network) => NETWORKS[network].linkMethod === linkMethod));
}

/** @param parseText Returns the normalized text, or null if it is invalid. */
function createParsedSchema(parseText) {
  return textSchema.transform(parseText).pipe(z.string('has an invalid format'));
}

export const actions = {
  'networks.startOAuthLink': {
    schema: z.object({
      network: createNetworkSchema('oauth'),
      server: createParsedSchema(parseServerHost),
    }),
    run: startOAuthLink,
  },
  'networks.finishOAuthLink': {
    schema: z.object({
      network: createNetworkSchema('oauth'),
      state: textSchema,
      code: textSchema,
    }),
    run: finishOAuthLink,
  },
  'networks.linkWithAppPassword': {
    schema: z.object({
      network: createNetworkSchema('appPassword'),
      handle: createParsedSchema(parseHandle),
      appPassword: createParsedSchema(parseAppPassword),
    }),
    run: linkWithAppPassword,
  },
  'networks.unlink': {
    schema: z.object({ network: networkSchema }),
    run: (context, callerId, { network }) => unlinkNetwork(context, callerId, network),
  },
  'crossPosts.retry': {
    schema: z.object({ postId: idSchema, network: networkSchema }),
    run: retryCrossPost,
  },
};
