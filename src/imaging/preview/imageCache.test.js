import { createImageCache } from './imageCache.js';

// Three of these exceed the cache's budget.
function createLargeImage() {
  return { width: () => 4000, height: () => 3000, dispose: jest.fn() };
}

function countDisposals({ isOneFrame }) {
  const cache = createImageCache();
  const images = ['first', 'second', 'third'].map((key) => {
    if (!isOneFrame) {
      cache.beginFrame();
    }
    return cache.getImage(key, createLargeImage);
  });
  return images.map((image) => image.dispose.mock.calls.length);
}

it('disposes the least recently used image when it is over budget', () => {
  expect(countDisposals({ isOneFrame: false })).toEqual([1, 0, 0]);
});

it('retains every image of the current frame', () => {
  expect(countDisposals({ isOneFrame: true })).toEqual([0, 0, 0]);
});
