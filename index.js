import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import App from './App.js';
import { createDeviceServices } from './src/services/createDeviceServices.js';

const services = createDeviceServices({
  config: Constants.expoConfig.extra,
  createPersistence: getReactNativePersistence,
});

registerRootComponent(() => <App services={services} />);
