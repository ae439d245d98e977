import { createBaseConfig } from '../app.base.config.cjs';

// Only Metro reads this. Every native build, for development too, is made from the root project.
const baseConfig = createBaseConfig({
  applicationId: 'app.dapple.dev',
  assetDirectory: '../assets',
});

export default { ...baseConfig, platforms: [...baseConfig.platforms, 'web'] };
