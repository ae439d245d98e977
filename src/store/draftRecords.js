import * as v from 'valibot';
import { TOOL_NAMES } from '../imaging/tools/registry.js';
import { createRecordStore } from '../utilities/recordStore.js';

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

const draftSchema = v.object({
  id: v.string(),
  sourcePath: v.string(),
  width: countSchema,
  height: countSchema,
  cursor: countSchema,
  compactedCount: countSchema,
  operations: v.array(v.object({ id: v.string(), tool: v.picklist(TOOL_NAMES) })),
  masks: v.array(v.object({ id: v.string() })),
  selectionMaskId: v.nullable(v.string()),
  pendingSelection: v.nullable(
    v.object({ maskId: v.string(), operationId: v.nullable(v.string()) }),
  ),
  brushPaths: v.array(v.string()),
  thumbnailPath: v.nullable(v.string()),
  updatedAt: v.number(),
});

// Params and masks are validated when the draft opens, where the user sees the error.
function isValidDraft(record) {
  return v.is(draftSchema, record);
}

export function createDraftRecordStore(keyValueStore) {
  return createRecordStore(keyValueStore, { name: 'drafts', version: 1, isValid: isValidDraft });
}
