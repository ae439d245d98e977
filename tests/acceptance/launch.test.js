import { fireEvent, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { useReducedMotion } from 'react-native-reanimated';
import { createMemoryKeyValueStore } from '../support/memoryKeyValueStore.js';
import { pressControl } from '../support/pressControl.js';
import { renderApp } from '../support/renderApp.js';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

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

it.each([
  ['slide_from_bottom', false],
  ['fade', true],
])(
  'opens New photo with %s when reduced motion is %s',
  async (expectedAnimation, isMotionReduced) => {
    useReducedMotion.mockReturnValue(isMotionReduced);
    await renderApp();
    await pressControl('New photo');
    await screen.findByLabelText('Library');

    const nativeScreens = screen.UNSAFE_getAllByType('RNSScreen');
    expect(nativeScreens.at(-1)).toHaveProp('stackAnimation', expectedAnimation);
  },
);
