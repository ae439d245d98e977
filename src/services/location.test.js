import * as Location from 'expo-location';
import { location } from './location.js';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

jest.useFakeTimers();

beforeEach(() => {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });
});

it('checks the permission without prompting', async () => {
  expect(await location.hasPermission()).toBe(false);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('requests no permission that is already granted', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  await location.getCurrentPosition();

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('returns a recent position without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 3, longitude: 4 } });

  expect(await location.getCurrentPosition()).toEqual({ lat: 3, lng: 4 });
});

it('requests a position when there is no recent one', async () => {
  expect(await location.getCurrentPosition()).toEqual({ lat: 1, lng: 2 });
});

it('throws locationPermissionDenied when the permission is refused', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(location.getCurrentPosition()).rejects.toMatchObject({
    errorCode: 'locationPermissionDenied',
  });
});

it('throws locationUnavailable when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  await expect(location.getCurrentPosition()).rejects.toMatchObject({
    errorCode: 'locationUnavailable',
  });
});

it('throws locationUnavailable when no position arrives within 30 seconds', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const errorCode = location.getCurrentPosition().catch((error) => error.errorCode);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await errorCode).toBe('locationUnavailable');
});
