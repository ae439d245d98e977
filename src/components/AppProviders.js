import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ServicesContext } from '../hooks/useServices.js';
import { SystemTheme } from '../styles/theme.js';
import { ActionMenuHost } from './ActionMenuHost.js';
import { ConfirmDialogHost } from './ConfirmDialog.js';
import { ToastHost } from './Toasts.js';

/** `dependencies` is `{ services, api, store }`. */
export function AppProviders({ dependencies, children }) {
  return (
    <ServicesContext value={dependencies}>
      <StoreProvider store={dependencies.store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <SystemTheme>
                <ConfirmDialogHost>
                  <ActionMenuHost>{children}</ActionMenuHost>
                </ConfirmDialogHost>
                <ToastHost />
              </SystemTheme>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
