import { Router } from 'express';
import { getWebLink } from '../../shared/links.js';
import { PRIVACY_POLICY } from '../../shared/privacyPolicy.js';
import { TERMS_OF_USE } from '../../shared/termsOfUse.js';
import { getAccountDeletionPage } from './accountDeletionPage.js';
import { sendArticlePage } from './renderPage.js';

/** Serves the pages that the store listings link to. */
export function createPolicyRouter(context) {
  const { supportEmail, webUrl } = context.config;
  const pages = [
    { path: 'privacy', label: 'Privacy', ...PRIVACY_POLICY },
    { path: 'terms', label: 'Terms', ...TERMS_OF_USE },
    { path: 'delete-account', label: 'Delete account', ...getAccountDeletionPage(supportEmail) },
  ];
  const links = pages.map(({ path, label }) => ({ label, url: getWebLink(webUrl, path) }));

  const router = Router();
  for (const { path, title, sections } of pages) {
    router.get(`/${path}`, (request, response) => {
      sendArticlePage(response, { title, sections, supportEmail, links });
    });
  }
  return router;
}
