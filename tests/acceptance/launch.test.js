import { fireEvent, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore.js';
import { renderApp } from '../support/renderApp.js';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

describe('when the stored state cannot be read', () => {
  beforeEach(async () => {
    SplashScreen.hide.mockClear();
    const keyValueStore = createMemoryKeyValueStore();
    jest.spyOn(keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    // React logs every error that a boundary catches.
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({ keyValueStore });
    logError.mockRestore();
  });

  it('hides the splash screen', () => {
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  it('launches on "Try again"', async () => {
    fireEvent.press(screen.getByText('Try again'));

    expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
  });
});
