import Bandage from 'lucide-react-native/icons/bandage';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SystemTheme } from '../styles/theme.js';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';

/** Shows when the stored state cannot be loaded. It renders outside AppProviders. */
export function LaunchErrorState({ resetErrorBoundary }) {
  return (
    <SafeAreaProvider>
      <SystemTheme>
        <Screen hasBottomInset>
          <EmptyState
            icon={Bandage}
            title="Dapple couldn’t start"
            message="Check that your phone has free storage, then try again."
            actions={[{ label: 'Try again', onPress: () => resetErrorBoundary() }]}
          />
        </Screen>
      </SystemTheme>
    </SafeAreaProvider>
  );
}
