import { createBaseConfig } from './app.base.config.cjs';
import { APP_LINK_PATH_PREFIXES } from './functions/shared/links.js';

function readSetting(name) {
  const value = process.env[name]?.trim();
  if (!value) throw new Error(`${name} is not set. Copy .env.example to .env and fill it in.`);
  return value;
}

function readUrlSetting(name) {
  const value = readSetting(name);
  // A release build refuses plain HTTP on both platforms.
  if (URL.parse(value)?.protocol !== 'https:') {
    throw new Error(`${name} must be an https:// URL, but is ${value}`);
  }
  return new URL(value).href.replace(/\/$/, '');
}

export default function createConfig() {
  const baseConfig = createBaseConfig({
    applicationId: readSetting('DAPPLE_APPLICATION_ID'),
    androidMapsKey: readSetting('DAPPLE_ANDROID_MAPS_KEY'),
    assetDirectory: './assets',
  });
  const webUrl = readUrlSetting('DAPPLE_WEB_URL');
  const linkHost = new URL(webUrl).hostname;

  return {
    ...baseConfig,
    ios: { ...baseConfig.ios, associatedDomains: [`applinks:${linkHost}`] },
    android: {
      ...baseConfig.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({
            scheme: 'https',
            host: linkHost,
            pathPrefix,
          })),
        },
      ],
    },
    extra: {
      firebaseOptions: {
        apiKey: readSetting('DAPPLE_FIREBASE_API_KEY'),
        projectId: readSetting('DAPPLE_FIREBASE_PROJECT_ID'),
        appId: readSetting('DAPPLE_FIREBASE_APP_ID'),
      },
      functionsUrl: readUrlSetting('DAPPLE_FUNCTIONS_URL'),
      webUrl,
      supportEmail: readSetting('DAPPLE_SUPPORT_EMAIL'),
    },
  };
}
