import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { createApi } from './src/api/createApi.js';
import { AppProviders } from './src/components/AppProviders.js';
import { CrashState } from './src/components/CrashState.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { createStore, startStore } from './src/store/createStore.js';
import { fontSources } from './src/styles/fonts.js';

SplashScreen.preventAutoHideAsync();

function createDependencies(services) {
  const api = createApi(services);
  return { services, api, store: createStore({ services, api }) };
}

export default function App({ services }) {
  const [dependencies] = useState(() => createDependencies(services));
  const [isStoreStarted, setIsStoreStarted] = useState(false);
  const [hasLoadedFonts, fontError] = useFonts(fontSources);
  const isReady = isStoreStarted && (hasLoadedFonts || Boolean(fontError));

  useEffect(() => {
    const startup = startStore(dependencies);
    startup.then(() => setIsStoreStarted(true));
    return () => {
      startup.then((stopStore) => stopStore());
    };
  }, [dependencies]);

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
