import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import App from '../App.js';
import { createDeviceServices } from '../src/services/createDeviceServices.js';
import { connectToEmulators, getEmulatorConfig } from './emulatorClient.js';

// The backend runs beside the Metro server that served this bundle.
const [host, port] = Constants.expoConfig.hostUri.split(':');
const address = { host, portBase: Number(port) };

const services = createDeviceServices({
  config: getEmulatorConfig(address),
  createPersistence: getReactNativePersistence,
});
connectToEmulators(services.firebase, address);

registerRootComponent(() => <App services={services} />);
