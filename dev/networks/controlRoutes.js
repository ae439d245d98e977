import express from 'express';

import { renderPage } from './renderPage.js';
import { revokeToken } from './state.js';

/** Routes that no real network has: what was posted, and commands that cause failures. */
export function createControlRoutes(network, state) {
  const filterByUser = (items, username) => items.filter((item) => item.username === username);
  const commands = {
    revokeTokens: (username) => filterByUser(state.tokens, username).forEach(revokeToken),
    expireAccessTokens(username) {
      for (const token of filterByUser(state.tokens, username)) token.isAccessValid = false;
    },
    expireIdempotencyKeys(username) {
      for (const post of filterByUser(state.posts, username)) delete post.idempotencyKey;
    },
    setFault(username, { fault }) {
      state.faults[username] = fault;
    },
  };

  return express
    .Router()
    .get('/', (request, response) => {
      response.send(renderPage(network, { posts: state.posts.toReversed() }));
    })
    .get(['/@:username/:id', '/profile/:did/post/:id'], (request, response) => {
      const posts = state.posts.filter(({ id }) => id === request.params.id);
      response.send(renderPage(network, { posts }));
    })
    .get('/control/:username', ({ params: { username } }, response) => {
      response.json({
        posts: filterByUser(state.posts, username),
        tokens: filterByUser(state.tokens, username),
      });
    })
    .post('/control/:username/:command', ({ params, query }, response) => {
      if (!Object.hasOwn(commands, params.command)) return response.sendStatus(404);
      commands[params.command](params.username, query);
      return response.json({});
    });
}
