import { useOptimisticValue } from '../../hooks/useOptimisticValue.js';
import { useApi } from '../../hooks/useServices.js';

/** Returns `[value, changeValue]`. `settings` is the user's document. */
export function useSetting(settings, name) {
  const api = useApi();
  const saveValue = (value) => api.users.updateSettings(settings.id, { [name]: value });
  return useOptimisticValue(settings[name], saveValue);
}
