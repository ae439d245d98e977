import { registerRootComponent } from 'expo';
import { AccessibilityInfo } from 'react-native';
import { trackFontScale } from './fontScale.js';

// Skia's web view requests a Display P3 drawing buffer, which oversaturates sRGB pixels.
Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', {
  get: () => 'srgb',
  set: () => {},
});

// In a desktop window the app is narrower than the viewport, from which Dimensions reads its width.
Object.defineProperty(window.visualViewport, 'width', {
  get: () => document.getElementById('root').clientWidth / window.visualViewport.scale,
});

trackFontScale();

// react-native-web lacks this function, which moves a screen reader's focus on a phone.
AccessibilityInfo.sendAccessibilityEvent = () => {};

// A browser follows a tap with a click, which would hit the backdrop of a sheet that the tap opened.
document.addEventListener('touchend', (event) => {
  if (event.target.dataset.testid === 'stage' && event.cancelable) event.preventDefault();
});

async function startPreview() {
  // Skia reads this global when it is first imported, so the app is required afterwards.
  globalThis.CanvasKit = await globalThis.CanvasKitInit({ locateFile: (name) => `/${name}` });
  const { default: App } = require('../../App.js');
  const { createBrowserServices } = require('./createBrowserServices.js');

  const services = await createBrowserServices();
  registerRootComponent(() => <App services={services} />);
}

startPreview();
