import { runInForeground } from './runInForeground.js';

function createAppState(currentState) {
  const listeners = new Set();
  const appState = {
    currentState,
    addEventListener(type, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setState(state) {
      appState.currentState = state;
      listeners.forEach((listener) => listener(state));
    },
  };
  return appState;
}

it('discards the result of a run during which the app entered the background', async () => {
  const appState = createAppState('active');
  const task = jest.fn().mockResolvedValueOnce('blank').mockResolvedValueOnce('complete');

  const result = runInForeground(appState, task);
  appState.setState('background');
  appState.setState('active');

  expect(await result).toBe('complete');
});

it('starts the task only when the app is active', async () => {
  const appState = createAppState('background');

  const result = runInForeground(appState, async () => appState.currentState);
  appState.setState('active');

  expect(await result).toBe('active');
});

it('rejects with the error of an uninterrupted run', async () => {
  const task = () => Promise.reject(new Error('out of memory'));

  await expect(runInForeground(createAppState('active'), task)).rejects.toThrow('out of memory');
});
