import { getFitRect } from './fitRect.js';

it('keeps a landscape photo in position when the stage gets shorter', () => {
  const getRect = (height) =>
    getFitRect({ width: 4000, height: 3000 }, { width: 400, height, padding: 0 });
  const expectedRect = { x: 0, y: 50, width: 400, height: 300 };
  expect([getRect(480), getRect(420)]).toEqual([expectedRect, expectedRect]);
});

it('gives a portrait photo the whole height of the stage', () => {
  const rect = getFitRect({ width: 1000, height: 2000 }, { width: 400, height: 500, padding: 0 });
  expect(rect).toEqual({ x: 75, y: 0, width: 250, height: 500 });
});
