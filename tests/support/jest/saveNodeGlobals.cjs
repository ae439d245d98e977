// jest-expo replaces these with versions that cannot reach the emulators; setUpApp.js restores them.
globalThis.nodeGlobals = { fetch, Headers, Request, Response, TextDecoder, URL, URLSearchParams };
