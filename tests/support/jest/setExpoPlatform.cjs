// Expo's packages read this variable. Babel's preset inlines it, but SWC does not.
process.env.EXPO_OS = globalThis.testPlatform;
