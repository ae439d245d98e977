import * as Location from 'expo-location';
import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';

const MAX_POSITION_AGE_MS = 60_000;

export const location = {
  /** Does not prompt. */
  async hasPermission() {
    const permission = await Location.getForegroundPermissionsAsync();
    return permission.granted;
  },

  /** Prompts for permission when the system allows it, and resolves to `{ lat, lng }`. */
  async getCurrentPosition() {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) {
      const message = `location permission status is ${permission.status}`;
      throw new CodedError(ErrorCode.LOCATION_PERMISSION_DENIED, message);
    }
    try {
      const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
      return { lat: coords.latitude, lng: coords.longitude };
    } catch (cause) {
      throw new CodedError(ErrorCode.LOCATION_UNAVAILABLE, 'no position is available', { cause });
    }
  },
};
