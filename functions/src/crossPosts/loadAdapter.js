import { CodedError } from '../../shared/errorCodes.js';

/**
 * Loads the adapter of `network`; its methods reject only with a CodedError. The import is lazy
 * because the client libraries take most of a second to load. docs/outside-networks.md describes
 * the adapter interface.
 */
export async function loadAdapter(context, network) {
  const { createAdapter, translateError } = await import(`./adapters/${network}.js`);
  const adapter = createAdapter(await context.networkAccess.createDispatcher());

  function addErrorTranslation(method) {
    return async (...parameters) => {
      try {
        return await method(...parameters);
      } catch (error) {
        throw error instanceof CodedError ? error : translateError(error);
      }
    };
  }

  return Object.fromEntries(
    Object.entries(adapter).map(([name, method]) => [name, addErrorTranslation(method)]),
  );
}
