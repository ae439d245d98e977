import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { createApi } from './src/api/createApi.js';
import { AppProviders } from './src/components/AppProviders.js';
import { CrashState } from './src/components/CrashState.js';
import { LaunchErrorState } from './src/components/LaunchErrorState.js';
import { useAreFontsSettled } from './src/hooks/useAreFontsSettled.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { createStore, startStore } from './src/store/createStore.js';

SplashScreen.preventAutoHideAsync();

function createDependencies(services) {
  const api = createApi(services);
  return { services, api, store: createStore({ services, api }) };
}

function Root({ services }) {
  const { showBoundary } = useErrorBoundary();
  const [dependencies] = useState(() => createDependencies(services));
  const [isStoreStarted, setIsStoreStarted] = useState(false);
  const isReady = useAreFontsSettled() && isStoreStarted;

  useEffect(() => {
    const startup = startStore(dependencies).then((stopStore) => {
      setIsStoreStarted(true);
      return stopStore;
    }, showBoundary);
    return () => {
      startup.then((stopStore) => stopStore?.());
    };
  }, [dependencies, showBoundary]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders dependencies={dependencies}>
      <ErrorBoundary FallbackComponent={CrashState}>
        <StatusBar style="light" />
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}

/** This boundary repeats a failed launch. The one in Root resets the screens, and uploads continue. */
export default function App({ services }) {
  return (
    <ErrorBoundary FallbackComponent={LaunchErrorState} onError={() => SplashScreen.hide()}>
      <Root services={services} />
    </ErrorBoundary>
  );
}
