import { createBaseConfig } from '../app.base.config.cjs';

const baseConfig = createBaseConfig({
  applicationId: 'app.dapple.dev',
  androidMapsKey: process.env.DAPPLE_ANDROID_MAPS_KEY,
  assetDirectory: '../assets',
});

export default { ...baseConfig, platforms: [...baseConfig.platforms, 'web'] };
