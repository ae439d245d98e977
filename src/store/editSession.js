import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';
import { resolveOperations } from '../imaging/edit.js';
import { MAX_OPERATION_COUNT } from '../imaging/limits.js';

const MAX_UNDO_STEP_COUNT = 30;

/**
 * `operations` is a log with one entry per undo step, applied up to `cursor`. Its first
 * `compactedCount` entries are the result of older steps and cannot be undone.
 */
export const EMPTY_EDIT_SESSION = { operations: [], cursor: 0, compactedCount: 0 };

export function withParams(operation, params) {
  return { ...operation, params: { ...operation.params, ...params } };
}

/** Returns an id of the form `op<number>` that no entry of `session` has. */
export function getNextOperationId(session) {
  const numbers = session.operations.map(({ id }) => Number(id.slice('op'.length)));
  return `op${Math.max(0, ...numbers) + 1}`;
}

export function canUndo(session) {
  return session.cursor > session.compactedCount;
}

export function canRedo(session) {
  return session.cursor < session.operations.length;
}

export function undoStep(session) {
  return canUndo(session) ? { ...session, cursor: session.cursor - 1 } : session;
}

export function redoStep(session) {
  return canRedo(session) ? { ...session, cursor: session.cursor + 1 } : session;
}

function compactHistory(session) {
  if (session.cursor - session.compactedCount <= MAX_UNDO_STEP_COUNT) return session;
  const compactedEntries = resolveOperations({
    operations: session.operations.slice(0, -MAX_UNDO_STEP_COUNT),
  });
  const operations = [...compactedEntries, ...session.operations.slice(-MAX_UNDO_STEP_COUNT)];
  return {
    ...session,
    operations,
    cursor: operations.length,
    compactedCount: compactedEntries.length,
  };
}

/**
 * Appends `entry` as one undo step and discards the redo entries. An entry with the id of an earlier
 * operation replaces it, or deletes it when `isDeleted` is set. An unchanged entry adds no step.
 */
export function appendStep(session, entry) {
  const resolvedOperations = resolveOperations(session);
  const replacedOperation = resolvedOperations.find(({ id }) => id === entry.id);
  if (JSON.stringify(replacedOperation) === JSON.stringify(entry)) return session;
  if (!replacedOperation && resolvedOperations.length >= MAX_OPERATION_COUNT) {
    throw new CodedError(
      ErrorCode.OPERATION_LIMIT,
      `the edit already has the maximum of ${MAX_OPERATION_COUNT} operations`,
    );
  }
  const operations = [...session.operations.slice(0, session.cursor), entry];
  return compactHistory({ ...session, operations, cursor: operations.length });
}
