const { fetch: nodeFetch, setTimeout: nodeSetTimeout } = globalThis;
const openRequestController = new AbortController();

globalThis.fetch = (resource, options) => {
  const request = new Request(resource, options);
  // The emulators drop an idle connection after 5 s, and a busy test would reuse it before noticing.
  request.headers.set('Connection', 'close');
  const signal = AbortSignal.any([request.signal, openRequestController.signal]);
  return nodeFetch(request, { signal });
};

// Firestore leaves a request and a 45 s timer when it disconnects, which would keep Jest running.
afterAll(() => openRequestController.abort());
globalThis.setTimeout = (...timerArguments) => nodeSetTimeout(...timerArguments).unref();
