import * as Location from 'expo-location';
import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';

const MAX_POSITION_AGE_MS = 60_000;
const POSITION_TIMEOUT_MS = 30_000;

/** The library has no timeout, and indoors a position may never arrive. */
function requestPosition() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no position arrived within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function requestPermission() {
  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) {
    const message = `location permission status is ${permission.status}`;
    throw new CodedError(ErrorCode.LOCATION_PERMISSION_DENIED, message);
  }
}

export const location = {
  /** Does not prompt. */
  async hasPermission() {
    const permission = await Location.getForegroundPermissionsAsync();
    return permission.granted;
  },

  /** Prompts for permission when the system allows it, and resolves to `{ lat, lng }`. */
  async getCurrentPosition() {
    // Once Android has granted the approximate location, a request prompts for the precise one.
    if (!(await location.hasPermission())) await requestPermission();
    try {
      const { coords } =
        (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
        (await requestPosition());
      return { lat: coords.latitude, lng: coords.longitude };
    } catch (cause) {
      throw new CodedError(ErrorCode.LOCATION_UNAVAILABLE, 'no position is available', { cause });
    }
  },
};
