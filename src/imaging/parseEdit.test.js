import fc from 'fast-check';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { resolveOperations } from './edit.js';
import { parseEdit } from './parseEdit.js';
import { createEdit, createMask, encodePng, renderPixels } from './testSupport/testImages.js';
import { getDefaultParams, TOOL_NAMES } from './tools/registry.js';

const RED = { rgb: [200, 30, 30], tolerance: 30 };

function getParseError(value) {
  try {
    parseEdit(value);
    return null;
  } catch (error) {
    return error;
  }
}

describe('resolveOperations', () => {
  const first = { id: 'a', tool: 'sepia' };
  const second = { id: 'b', tool: 'blur' };

  it('puts a repeated id in its original position', () => {
    const replacement = { id: 'a', tool: 'negative' };

    expect(resolveOperations({ operations: [first, second, replacement] })).toEqual([
      replacement,
      second,
    ]);
  });

  it('drops a deleted operation', () => {
    const operations = [first, second, { id: 'a', isDeleted: true }];

    expect(resolveOperations({ operations })).toEqual([second]);
  });

  it('ignores entries past the cursor', () => {
    expect(resolveOperations({ operations: [first, second], cursor: 1 })).toEqual([first]);
  });
});

describe('parseEdit', () => {
  it('fills in omitted params', () => {
    const { operations } = parseEdit({ operations: [{ id: 'a', tool: 'sepia' }] });

    expect(operations[0].params).toEqual({ strength: 100 });
  });

  it.each([
    ['an unknown tool', { tool: 'sparkle' }, /operations\.0\.tool.*"sparkle"/],
    ['a strength over 100', { tool: 'blur', params: { strength: 101 } }, /params\.strength.*101/],
    ['a misspelled param', { tool: 'blur', params: { strenght: 5 } }, /params\.strenght/],
    ['a color name', { tool: 'tint', params: { color: 'red' } }, /params\.color.*#RRGGBB/],
    ['a missing mask', { tool: 'blur', maskId: 'other' }, /maskId "other"/],
    [
      'a two-channel color',
      { tool: 'blur', mask: createMask({ colors: [{ rgb: [1, 2] }] }) },
      /colors\.0\.rgb/,
    ],
  ])('names the field for %s', (_, operation, expectedMessage) => {
    expect(() => parseEdit(createEdit(operation))).toThrow(expectedMessage);
  });

  it.each([
    [200, undefined],
    [201, ErrorCode.OPERATION_LIMIT],
  ])('gives %i operations the error code %s', (count, expected) => {
    const edit = createEdit(...new Array(count).fill({ tool: 'sepia' }));

    expect(getParseError(edit)?.errorCode).toBe(expected);
  });

  it.each([
    [64, undefined],
    [65, ErrorCode.MASK_COLOR_LIMIT],
  ])('gives a mask of %i colors the error code %s', (count, expected) => {
    const mask = createMask({ colors: new Array(count).fill(RED) });

    expect(getParseError(createEdit({ tool: 'sepia', mask }))?.errorCode).toBe(expected);
  });

  it('rejects arbitrary JSON with a coded error', () => {
    const property = fc.property(fc.jsonValue(), (value) => {
      expect(getParseError(value)?.errorCode).toBe(ErrorCode.EDIT_INVALID);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('either rejects with a coded error or renders an edit that has one mutated field', async () => {
    const photoBytes = encodePng(16, 12, (x, y) => [16 * x, 20 * y, 30]);
    const listFields = (parent) =>
      Object.entries(parent).flatMap(([key, value]) => [
        { parent, key },
        ...(value && typeof value === 'object' ? listFields(value) : []),
      ]);
    const replacements = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.double({ min: -2, max: 2, noNaN: true }),
      fc.integer({ min: -101, max: 101 }),
    );

    async function isRejectedOrRendered(tool, fieldIndex, replacement) {
      const operation = {
        tool,
        params: getDefaultParams(tool),
        mask: createMask({ colors: [RED] }),
      };
      const edit = JSON.parse(JSON.stringify(createEdit(operation)));
      const fields = listFields(edit);
      const { parent, key } = fields[fieldIndex % fields.length];
      parent[key] = replacement;

      const error = getParseError(edit);
      if (error) {
        return error.errorCode === ErrorCode.EDIT_INVALID;
      }
      const options = { readBrushBitmap: () => photoBytes };
      const { data } = await renderPixels(photoBytes, parseEdit(edit), options);
      return data.every((value, offset) => offset % 4 !== 3 || value === 255);
    }

    const tools = fc.constantFrom(...TOOL_NAMES);
    await fc.assert(fc.asyncProperty(tools, fc.nat(), replacements, isRejectedOrRendered), {
      seed: 1,
      numRuns: 1500,
    });
  });
});
