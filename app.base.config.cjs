const { withGradleProperties } = require('expo/config-plugins');
const { version } = require('./package.json');

const PRIMARY_COLOR = '#E41366';

/** On Android, AsyncStorage refuses every write once drafts and caches fill its default 6 MB. */
function withLargerKeyValueStore(config) {
  const property = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [...gradleConfig.modResults.filter(({ key }) => key !== property.key), property],
  }));
}

/** The settings that native builds (app.config.js) and the development server share. */
function createBaseConfig({ applicationId, assetDirectory, androidMapsKey }) {
  return {
    name: 'Dapple',
    slug: 'dapple',
    scheme: 'dapple',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: PRIMARY_COLOR,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      // By default a backup has the drafts' files without their records, so a restore loses them.
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: PRIMARY_COLOR,
      },
      // Libraries declare these, and Dapple uses none of them.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.VIBRATE',
      ],
    },
    plugins: [
      // An app built with Xcode 27 aborts at launch unless it adopts the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 120,
          backgroundColor: PRIMARY_COLOR,
        },
      ],
      // Applies to the splash screen, before App.js renders its StatusBar.
      ['expo-status-bar', { style: 'light' }],
      [
        'expo-image-picker',
        {
          photosPermission: 'Dapple opens the photos you choose so that you can edit them.',
          cameraPermission: 'Dapple uses the camera when you take a photo to edit.',
          microphonePermission: false,
        },
      ],
      [
        'expo-media-library',
        {
          savePhotosPermission: 'Dapple saves your edited photos to your library.',
          granularPermissions: [],
          // The system picker shows every photo, so a prompt to select more of them has no use.
          preventAutomaticLimitedAccessAlert: true,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Dapple uses your location to show photos taken near you, and to tag a photo when you ask.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // The library links Core Motion, so App Store Connect refuses a build without this text.
          motionUsagePermission: 'Dapple does not read your motion or fitness activity.',
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
      withLargerKeyValueStore,
    ],
  };
}

module.exports = { createBaseConfig };
