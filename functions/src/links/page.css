@font-face {
  font-family: 'DM Sans';
  font-display: swap;
  src: url('fonts/regular.ttf');
}

@font-face {
  font-family: 'DM Sans';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/bold.ttf');
}

:root {
  color-scheme: light dark;
  --primary: #e41366;
  --primary-text: #c20d55;
  --primary-subtle: #fde7f0;
  --accent: #94feec;
  --background: #ffffff;
  --fill: #f5f5f5;
  --text: #342e37;
  --text-secondary: #6f6875;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary-text: #ff7aad;
    --primary-subtle: #3d1426;
    --background: #17141a;
    --fill: #342e37;
    --text: #ffffff;
    --text-secondary: #b4acba;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.45 'DM Sans',
    system-ui,
    sans-serif;
  text-align: center;
  text-wrap: balance;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 12px;
  border-bottom: 4px solid var(--accent);
  background: var(--primary);
  color: #ffffff;
  font-size: 24px;
  font-weight: 700;
}

main {
  width: 100%;
  max-width: 520px;
  margin: auto;
  padding: 16px;
}

h1 {
  margin-top: 20px;
  font-size: 24px;
  line-height: 1.25;
}

main > a,
article > a {
  display: inline-block;
  min-width: 220px;
  margin-top: 24px;
  padding: 14px 28px;
  border-radius: 999px;
  background: var(--primary);
  color: #ffffff;
  font-weight: 700;
  text-decoration: none;
}

a:active {
  opacity: 0.8;
}

footer {
  padding: 24px;
  color: var(--text-secondary);
  font-size: 13px;
}

.byline {
  margin-top: 4px;
  font-size: 14px;
  font-weight: 700;
}

.message {
  margin-top: 8px;
  color: var(--text-secondary);
  white-space: pre-line;
}

.stores {
  margin-top: 8px;
  color: var(--text-secondary);
  font-size: 14px;
}

.stores a,
nav a {
  display: inline-block;
  padding: 12px 4px;
  color: var(--primary-text);
  font-weight: 700;
}

.illustration {
  width: 200px;
}

.illustration rect {
  fill: var(--accent);
}

.illustration rect + rect {
  fill: var(--primary-subtle);
  stroke: var(--background);
  stroke-width: 4;
}

.photos {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.photos img {
  width: 100%;
  aspect-ratio: 1;
  border-radius: 20px;
  background: var(--fill);
  object-fit: cover;
}

.photos img:first-child:nth-last-child(odd) {
  grid-column: span 2;
  aspect-ratio: 2;
}

.photos img:first-child:last-child {
  max-height: 65vh;
  aspect-ratio: auto;
  width: auto;
  max-width: 100%;
  margin: auto;
}

article {
  padding: 0 4px;
  text-align: left;
  text-wrap: wrap;
}

article h1 {
  font-size: 28px;
}

article h2 {
  margin-top: 28px;
  font-size: 18px;
}

article :is(p, li, dl) {
  margin-top: 8px;
}

article :is(ul, ol) {
  padding-left: 22px;
}

article p a,
article ::marker {
  color: var(--primary-text);
  font-weight: 700;
}

article > a {
  margin-top: 16px;
  text-align: center;
}

dl {
  padding: 4px 16px 16px;
  border-radius: 16px;
  background: var(--fill);
}

dt {
  margin-top: 12px;
}

dd {
  color: var(--text-secondary);
  font-size: 14px;
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 16px;
  margin-top: 32px;
  font-size: 14px;
}
