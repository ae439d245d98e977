import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useApi, useServices } from '../hooks/useServices.js';
import { resumeOAuthLink } from '../screens/LinkNetwork/linkWithOAuth.js';
import { useTheme } from '../styles/theme.js';
import { createLinking } from './createLinking.js';
import { stackRoutes } from './routes.js';
import { TabNavigator } from './TabNavigator.js';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const api = useApi();
  const services = useServices();
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const linking = useMemo(
    () => createLinking(services, stackRoutes, (url) => resumeOAuthLink(api, url)),
    [api, services],
  );
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
  };

  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(stackRoutes).map(([name, { component, options, getId }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={isMotionReduced ? { ...options, animation: 'fade' } : options}
            getId={getId}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
