import { defineSecret, defineString } from 'firebase-functions/params';
import { setGlobalOptions } from 'firebase-functions/options';
import { createFunctions } from './src/createFunctions.js';
import { createProductionServices, SECRET_NAMES, SETTING_NAMES } from './src/productionServices.js';

// Declaring a parameter makes `firebase deploy` ask for it when it has no value.
SETTING_NAMES.forEach((name) => defineString(name));
setGlobalOptions({ secrets: SECRET_NAMES.map((name) => defineSecret(name)) });

// The values are absent while `firebase deploy` loads this module to list the functions.
const services = createProductionServices((name) => process.env[name] ?? '');

export const { api, media, web, tiles, tasks, cleanup } = createFunctions(services);
