import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import express from 'express';

import { createBlueskyRoutes } from './blueskyRoutes.js';
import { createControlRoutes } from './controlRoutes.js';
import { FAKE_HOSTS } from './hosts.js';
import { createMastodonRoutes } from './mastodonRoutes.js';
import { createOAuthRoutes } from './oauthRoutes.js';
import { createState } from './state.js';

function createApp(network, state) {
  const protocolRoutes =
    network === 'bluesky'
      ? [createBlueskyRoutes(state)]
      : [createOAuthRoutes(network, state), createMastodonRoutes(network, state)];
  return express()
    .use(express.json(), express.urlencoded(), express.raw({ type: '*/*', limit: '50mb' }))
    .use(protocolRoutes, createControlRoutes(network, state));
}

/**
 * Starts an HTTP server for each outside network.
 *
 * @param ports Ports by network; a missing one is any free port.
 * @param statePath A JSON file in which accounts and posts persist between runs.
 */
export async function startFakeNetworks({ host = '127.0.0.1', ports = {}, statePath } = {}) {
  const states = statePath && existsSync(statePath) ? JSON.parse(readFileSync(statePath)) : {};
  const servers = [];
  const boundPorts = {};
  for (const network of Object.keys(FAKE_HOSTS)) {
    states[network] ??= createState();
    const server = createApp(network, states[network]).listen(ports[network] ?? 0, host);
    // Closing an idle connection would race with a client that reuses it.
    server.keepAliveTimeout = 0;
    await once(server, 'listening');
    servers.push(server);
    boundPorts[network] = server.address().port;
  }

  const closeConnections = () => servers.forEach((server) => server.closeAllConnections());
  return {
    ports: boundPorts,
    closeConnections,
    stop() {
      servers.forEach((server) => server.close());
      closeConnections();
      if (statePath) writeFileSync(statePath, JSON.stringify(states));
    },
  };
}
