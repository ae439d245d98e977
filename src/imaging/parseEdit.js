import * as v from 'valibot';
import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';
import { resolveOperations } from './edit.js';
import { MAX_MASK_COLOR_COUNT, MAX_OPERATION_COUNT } from './limits.js';
import { number, range } from './tools/paramSchemas.js';
import { getTool, TOOL_NAMES } from './tools/registry.js';

const idSchema = v.pipe(v.string(), v.nonEmpty());
const flagSchema = v.optional(v.boolean(), false);
const channelSchema = range(0, 255);

const operationSchema = v.variant(
  'tool',
  TOOL_NAMES.map((toolName) =>
    v.object({
      id: idSchema,
      tool: v.literal(toolName),
      params: v.nullish(v.strictObject(getTool(toolName).params), {}),
      maskId: v.nullish(idSchema, null),
      isMaskInverted: flagSchema,
      isDeleted: flagSchema,
    }),
  ),
);

const deletionSchema = v.object({ id: idSchema, isDeleted: v.literal(true) });

const maskSchema = v.object({
  id: idSchema,
  brushBitmapUri: v.nullish(idSchema, null),
  colors: v.optional(
    v.array(
      v.object({
        rgb: v.strictTuple([channelSchema, channelSchema, channelSchema]),
        tolerance: number(30, 0, 100),
        swatchId: v.nullish(idSchema),
      }),
    ),
    [],
  ),
  inverted: flagSchema,
});

const editSchema = v.object({
  operations: v.array(v.lazy((entry) => (entry?.isDeleted ? deletionSchema : operationSchema))),
  masks: v.optional(v.array(maskSchema), []),
  cursor: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0))),
});

function assertMasks({ masks }) {
  const maskIds = new Set();
  for (const { id, colors } of masks) {
    if (maskIds.has(id)) {
      throw new CodedError(ErrorCode.EDIT_INVALID, `masks: the id "${id}" occurs twice`);
    }
    maskIds.add(id);
    if (colors.length > MAX_MASK_COLOR_COUNT) {
      throw new CodedError(
        ErrorCode.MASK_COLOR_LIMIT,
        `mask "${id}" has ${colors.length} colors; the maximum is ${MAX_MASK_COLOR_COUNT}`,
      );
    }
  }
}

function assertOperations(edit) {
  const operations = resolveOperations(edit);
  if (operations.length > MAX_OPERATION_COUNT) {
    throw new CodedError(
      ErrorCode.OPERATION_LIMIT,
      `the edit has ${operations.length} operations; the maximum is ${MAX_OPERATION_COUNT}`,
    );
  }
  for (const { id, maskId } of operations) {
    if (maskId && !edit.masks.some((mask) => mask.id === maskId)) {
      throw new CodedError(
        ErrorCode.EDIT_INVALID,
        `operation "${id}" has maskId "${maskId}", which is not in masks`,
      );
    }
  }
}

/** Validates parsed edit JSON and fills in the defaults. An error names the offending field. */
export function parseEdit(value) {
  const { issues, output: edit } = v.safeParse(editSchema, value, { abortEarly: true });
  if (issues) {
    const path = v.getDotPath(issues[0]) ?? 'edit';
    throw new CodedError(ErrorCode.EDIT_INVALID, `${path}: ${issues[0].message}`);
  }
  assertMasks(edit);
  assertOperations(edit);
  return edit;
}
