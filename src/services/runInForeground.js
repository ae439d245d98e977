function waitUntilActive(appState) {
  return new Promise((resolve) => {
    const subscription = appState.addEventListener('change', (state) => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

/** Runs `task`, again if necessary, until it has completed without the app entering the background. */
export async function runInForeground(appState, task) {
  if (appState.currentState === 'background') {
    await waitUntilActive(appState);
  }
  let wasInterrupted = false;
  const subscription = appState.addEventListener('change', (state) => {
    wasInterrupted ||= state === 'background';
  });
  const result = task();
  await Promise.allSettled([result]);
  subscription.remove();
  return wasInterrupted ? runInForeground(appState, task) : result;
}
