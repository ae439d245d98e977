import { getFitRect } from './fitRect.js';

it('centers a landscape photo on a tall stage', () => {
  const rect = getFitRect({ width: 4000, height: 3000 }, { width: 400, height: 480, padding: 0 });
  expect(rect).toEqual({ x: 0, y: 90, width: 400, height: 300 });
});

it('gives a portrait photo the whole height of the stage', () => {
  const rect = getFitRect({ width: 1000, height: 2000 }, { width: 400, height: 500, padding: 0 });
  expect(rect).toEqual({ x: 75, y: 0, width: 250, height: 500 });
});
