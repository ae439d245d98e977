import { Router } from 'express';
import {
  getAppLink,
  getSignInPath,
  getVerifyEmailPath,
  SIGN_IN_PATH_PATTERN,
  VERIFY_EMAIL_PATH_PATTERN,
} from '../../shared/links.js';
import { sendPage } from '../links/renderPage.js';
import { getStoreLinks } from '../links/storeLinks.js';

/** The page only passes the code to the app, so a mail scanner that fetches it redeems nothing. */
function createLandingHandler(context, title, getPath) {
  return (request, response) => {
    const { code } = request.query;
    if (typeof code !== 'string' || code === '') {
      sendPage(response.status(400), {
        title: 'This link is incomplete',
        message: 'Open it again from the e-mail, or ask for a new one in Dapple.',
      });
      return;
    }
    sendPage(response, {
      title,
      message:
        'Tap the button on the phone where you use Dapple. On a computer? Open the same e-mail on your phone.',
      action: { label: 'Open Dapple', url: getAppLink(getPath(code)) },
      storeLinks: getStoreLinks(context.config.appLinks),
    });
  };
}

export function createAccountRouter(context) {
  return Router()
    .get(
      `/${SIGN_IN_PATH_PATTERN}`,
      createLandingHandler(context, 'Finish signing in', getSignInPath),
    )
    .get(
      `/${VERIFY_EMAIL_PATH_PATTERN}`,
      createLandingHandler(context, 'Confirm your e-mail', getVerifyEmailPath),
    );
}
