const PRIMARY_COLOR = '#E41366';

/** The settings that release builds (app.config.js) and development builds share. */
function createBaseConfig({ applicationId, assetDirectory, androidMapsKey }) {
  return {
    name: 'Dapple',
    slug: 'dapple',
    scheme: 'dapple',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: PRIMARY_COLOR,
    icon: `${assetDirectory}/icon.png`,
    ios: { bundleIdentifier: applicationId, config: { usesNonExemptEncryption: false } },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: PRIMARY_COLOR,
      },
      // Libraries declare these, and Dapple uses none of them.
      blockedPermissions: [
        'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 120,
          backgroundColor: PRIMARY_COLOR,
        },
      ],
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
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Dapple uses your location to show photos taken near you, and to tag a photo when you ask.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    ],
  };
}

module.exports = { createBaseConfig };
