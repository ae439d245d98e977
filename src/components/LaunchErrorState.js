import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAreFontsSettled } from '../hooks/useAreFontsSettled.js';
import { SystemTheme } from '../styles/theme.js';
import { CrashState } from './CrashState.js';

/** Shows when the stored state cannot be loaded. It renders outside AppProviders. */
export function LaunchErrorState({ resetErrorBoundary }) {
  if (!useAreFontsSettled()) return null;
  return (
    <SafeAreaProvider>
      <SystemTheme>
        <CrashState
          title="Dapple couldn’t start"
          message="Check that your phone has free storage, then try again."
          actionLabel="Try again"
          resetErrorBoundary={resetErrorBoundary}
        />
      </SystemTheme>
    </SafeAreaProvider>
  );
}
