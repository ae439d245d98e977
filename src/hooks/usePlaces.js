import { useRequest } from './useRequest.js';
import { useServices } from './useServices.js';

/** Returns the gazetteer's places, or undefined until they load. Nothing loads until `isNeeded`. */
export function usePlaces(isNeeded = true) {
  const { gazetteer } = useServices();
  return useRequest(isNeeded ? gazetteer.loadPlaces : null).data;
}
