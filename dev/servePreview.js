// Serves the exported preview (npm run build:preview) for Playwright.
import express from 'express';
import { fileURLToPath } from 'node:url';
import { getPorts } from './addresses.js';

const root = fileURLToPath(new URL('dist', import.meta.url));

express()
  .use(express.static(root))
  .use((request, response) => response.sendFile('index.html', { root }))
  .listen(getPorts(Number(process.env.DAPPLE_PORT_BASE)).preview, '127.0.0.1');
