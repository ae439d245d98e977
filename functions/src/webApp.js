import express from 'express';
import * as logger from 'firebase-functions/logger';
import { createAccountRouter } from './accounts/routes.js';
import { createFontRouter } from './links/fontRouter.js';
import { createPolicyRouter } from './links/policyRoutes.js';
import { sendPage } from './links/renderPage.js';
import { createLinkRouter } from './links/routes.js';

function sendNotFoundPage(request, response) {
  sendPage(response.status(404), {
    title: 'This link is incomplete',
    message: 'Check that you copied all of it, or ask for a new one.',
  });
}

function sendErrorPage(error, request, response, next) {
  if (response.headersSent) return next(error);
  // Express throws this for a path with invalid percent-encoding.
  if (error instanceof URIError) return sendNotFoundPage(request, response);
  logger.error(error);
  return sendPage(response.status(500), {
    title: 'Something went wrong',
    message: 'Try this link again in a moment.',
  });
}

/** Returns the express app of the `web` function. */
export function createWebApp(context) {
  return express()
    .disable('x-powered-by')
    .use(
      createAccountRouter(context),
      createLinkRouter(context),
      createPolicyRouter(context),
      createFontRouter(),
    )
    .use(sendNotFoundPage, sendErrorPage);
}
