import Handlebars from 'handlebars';

const APP_PATH_PATTERN = /\/(?:(?:sign-in|verify-email)\?code=|photos\/|albums\/)[\w-]+/;

const renderTemplate = Handlebars.compile(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Dapple inbox ({{messages.length}})</title>
<style>
  :root { color-scheme: light dark; --border: 1px solid light-dark(#e8e6ea, #3a343e); }
  body { margin: 0; font: 15px/1.4 system-ui, sans-serif; color: light-dark(#342e37, #fff);
    background: light-dark(#fff, #17141a); }
  header { display: flex; justify-content: space-between; padding: 16px; color: #fff;
    background: #e41366; border-bottom: 4px solid #94feec; }
  a { color: inherit; }
  main { display: flex; flex-wrap: wrap-reverse; }
  nav { flex: 1 1 260px; border-right: var(--border); }
  nav a { display: block; padding: 12px 16px; text-decoration: none;
    border-bottom: var(--border); }
  nav a[aria-current] { background: light-dark(#fde7f0, #3d1426); }
  small { display: block; color: light-dark(#6f6875, #b4acba); }
  article { flex: 4 1 360px; padding: 16px; }
  article a { margin-right: 16px; color: light-dark(#c20d55, #ff7aad); font-weight: 700; }
  h1 { margin: 0; font-size: 22px; }
  iframe { width: 100%; height: 70vh; border: var(--border); border-radius: 16px; }
</style>
<header><strong>Dapple development inbox</strong><a href="/">Refresh</a></header>
<main>
  <nav>
    {{#each messages}}
    <a href="/?message={{id}}" {{#if isSelected}}aria-current="page"{{/if}}>
      <strong>{{subject}}</strong><small>{{to}} · {{time}}</small>
    </a>
    {{/each}}
  </nav>
  <article>
    {{#with selectedMessage}}
    <h1>{{subject}}</h1>
    <small>From {{from}} to {{to}}</small>
    <p>
      {{#if ../previewLink}}<a href="{{../previewLink}}">Open in the preview</a>{{/if}}
      {{#each attachments}}
      <a download="{{filename}}" href="data:{{contentType}};base64,{{contentBase64}}">{{filename}}</a>
      {{/each}}
    </p>
    <iframe title="Message" sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="<base target='_blank'>{{html}}"></iframe>
    {{else}}
    <h1>No mail yet</h1>
    <p>Every message that the local backend sends appears here.</p>
    {{/with}}
  </article>
</main>
</html>`);

export function renderInboxPage({ messages, selectedId, previewUrl }) {
  const selectedMessage = messages.find(({ id }) => id === selectedId);
  // A browser cannot follow a dapple:// link, so the page links to the same path in the preview.
  const appPath = selectedMessage?.text.match(APP_PATH_PATTERN)?.[0];
  return renderTemplate({
    messages: messages.toReversed().map((message) => ({
      ...message,
      isSelected: message === selectedMessage,
      time: new Date(message.receivedAt).toLocaleTimeString(),
    })),
    selectedMessage,
    previewLink: previewUrl && appPath && `${previewUrl}${appPath}`,
  });
}
