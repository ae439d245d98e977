import { mock } from 'node:test';
// Loaded before the functions, whose logger keeps the console methods that it finds on load.
import './functionLogs.js';

export const mochaHooks = { afterEach: () => mock.reset() };
