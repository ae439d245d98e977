import { readFileSync } from 'node:fs';
import { compileTemplate } from './templates.js';

const renderTemplate = compileTemplate(new URL('page.hbs', import.meta.url));
const renderArticle = compileTemplate(new URL('article.hbs', import.meta.url));
const styleElement = `<style>${readFileSync(new URL('page.css', import.meta.url), 'utf8')}</style>`;

const PAGE_HEADERS = {
  // A cached page would outlive a change of visibility.
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; img-src 'self'; font-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

/**
 * Returns the HTML of `page`, whose values are plain text except for `articleHtml`:
 * `{ title, byline?, message?, imageUrls?, action?: { label, url },
 * storeLinks?: [{ label, url }], preview?: { url, description, imageUrl? }, articleHtml? }`.
 */
function renderPage(page) {
  return `<!doctype html>\n${renderTemplate({ ...page, styleElement })}`;
}

export function sendPage(response, page) {
  response.set(PAGE_HEADERS).type('html').send(renderPage(page));
}

/**
 * Sends a page of text that search engines may index. `article` is
 * `{ title, supportEmail, links: [{ label, url }], sections }`, and a section is
 * `{ heading, paragraphs?, bullets?, steps?, items?: [{ label, detail }], action?: { label, url } }`.
 */
export function sendArticlePage(response, article) {
  sendPage(response, { title: article.title, articleHtml: renderArticle(article) });
}
