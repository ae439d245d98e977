import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { AppProviders } from '../../src/components/AppProviders.js';
import { createStore } from '../../src/store/createStore.js';
import { setAccount } from '../../src/store/sessionSlice.js';
import { createTestServices } from './createTestServices.js';

const Stack = createNativeStackNavigator();

/** Returns `{ services, api, store }` without a backend. No slice is started. */
export function createTestDependencies({ userId, api = {}, ...serviceOptions } = {}) {
  const services = createTestServices(serviceOptions);
  const store = createStore({ services, api });
  if (userId) store.dispatch(setAccount({ userId, idToken: 'test-token' }));
  return { services, api, store };
}

/**
 * Renders `routes` (`{ RouteName: Component }`) in a stack that starts at the first one with
 * `params`. Returns the dependencies and the `navigation` ref.
 */
export function renderScreen(routes, { params, dependencies = createTestDependencies() } = {}) {
  const navigation = createNavigationContainerRef();
  render(
    <AppProviders dependencies={dependencies}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(routes).map(([name, component], index) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              initialParams={index === 0 ? params : undefined}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return { ...dependencies, navigation };
}
