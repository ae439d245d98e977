import { readFileSync } from 'node:fs';

import Handlebars from 'handlebars';

import { NETWORKS } from '../../functions/shared/networks.js';

const template = Handlebars.compile(readFileSync(new URL('page.hbs', import.meta.url), 'utf8'));

/** `content` is `{ scope }` for the approval form, `{ redirectUrl }` or `{ posts }`. */
export function renderPage(network, content) {
  return `<!doctype html>${template({ label: NETWORKS[network].label, ...content })}`;
}
