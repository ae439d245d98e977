import { useEffect } from 'react';
import { showErrorToast } from '../components/Toasts.js';
import { useRequest } from './useRequest.js';
import { useServices } from './useServices.js';

/** Returns the gazetteer's places, or undefined until they load. Nothing loads until `isNeeded`. */
export function usePlaces(isNeeded = true) {
  const { gazetteer } = useServices();
  const { data: places, error } = useRequest(isNeeded ? gazetteer.loadPlaces : null);

  useEffect(() => {
    if (error) showErrorToast('Place names didn’t load. Check that your phone has free storage.');
  }, [error]);

  return places;
}
