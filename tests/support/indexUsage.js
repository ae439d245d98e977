import { readFileSync } from 'node:fs';

const INDEXES_URL = new URL('../../firestore.indexes.json', import.meta.url);
const { indexes, fieldOverrides } = JSON.parse(readFileSync(INDEXES_URL, 'utf8'));

/** Ignores field order, because the emulator reports equality filters alphabetically. */
function describeIndex({ collectionGroup, queryScope, fields }) {
  const descriptions = fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
  );
  return `${collectionGroup} ${queryScope} (${descriptions.sort().join(', ')})`;
}

function getDeclaredIndexes() {
  const singleFieldIndexes = fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes: modes }) =>
      modes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  return [...indexes, ...singleFieldIndexes];
}

async function fetchUsedIndexes(projectId) {
  const projectUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}`;
  const response = await fetch(
    `${projectUrl}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => ({
    collectionGroup: index.name.match(/collectionGroups\/([^/]+)/)[1],
    queryScope: index.queryScope,
    fields: index.fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
  }));
}

/** An override replaces the automatic indexes of its field. */
function hasOverride(collectionGroup, { fieldPath }) {
  return fieldOverrides.some(
    (override) =>
      override.collectionGroup === collectionGroup && [fieldPath, '*'].includes(override.fieldPath),
  );
}

/** User search has only equality filters, for which Firestore merges single-field indexes. */
function isAutomaticIndex({ collectionGroup, queryScope, fields }) {
  const isUserSearch = fields.some(({ fieldPath }) => fieldPath.startsWith('searchTerms.'));
  const isSingleField = queryScope === 'COLLECTION' && fields.length === 1;
  return isUserSearch || (isSingleField && !hasOverride(collectionGroup, fields[0]));
}

/** Production refuses a query without its index, while the emulator only records it. */
export async function assertIndexesDeclared(projectId) {
  const declaredIndexes = getDeclaredIndexes().map(describeIndex);
  const missingIndexes = (await fetchUsedIndexes(projectId))
    .filter((index) => !isAutomaticIndex(index))
    .map(describeIndex)
    .filter((description) => !declaredIndexes.includes(description));
  if (missingIndexes.length > 0) {
    throw new Error(`firestore.indexes.json lacks: ${missingIndexes.join('; ')}`);
  }
}
