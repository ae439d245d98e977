/**
 * Returns the effective operations of an append-only log. Entries past `cursor` are undone, and an
 * entry that repeats an `id` replaces the earlier entry in its original position.
 */
export function resolveOperations({ operations, cursor = operations.length }) {
  const operationsById = new Map();
  for (const operation of operations.slice(0, cursor)) {
    operationsById.set(operation.id, operation);
  }
  return [...operationsById.values()].filter((operation) => !operation.isDeleted);
}
