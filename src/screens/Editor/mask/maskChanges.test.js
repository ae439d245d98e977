import { ErrorCode } from '../../../../functions/shared/errorCodes.js';
import { addColors, createEmptyMask, getSwatches } from './maskChanges.js';

function addGrays(mask, colorCount, swatchId) {
  const rgbs = Array.from({ length: colorCount }, (_, index) => [index, index, index]);
  return addColors(mask, rgbs, { swatchId, tolerance: 30 });
}

it('shows the colors of one pick as one swatch', () => {
  const mask = addGrays(addGrays(createEmptyMask(), 8, 'first'), 3, 'second');
  expect(getSwatches(mask).map(({ swatchId }) => swatchId)).toEqual(['first', 'second']);
});

it('adds only as many shades as fit in 64 colors', () => {
  const mask = addGrays(createEmptyMask(), 60, 'first');
  expect(addGrays(mask, 8, 'second').colors).toHaveLength(64);
});

it('refuses color 65', () => {
  const mask = addGrays(createEmptyMask(), 64, 'first');
  expect(() => addGrays(mask, 1, 'second')).toThrow(
    expect.objectContaining({ errorCode: ErrorCode.MASK_COLOR_LIMIT }),
  );
});
