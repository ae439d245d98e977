import fc from 'fast-check';
import { createMemoryKeyValueStore } from '../../tests/support/memoryKeyValueStore.js';
import { createRecordStore } from './recordStore.js';

function createNoteStore() {
  const keyValueStore = createMemoryKeyValueStore();
  const format = { name: 'notes', version: 1, isValid: (note) => note.text.length > 0 };
  return { keyValueStore, notes: createRecordStore(keyValueStore, format) };
}

it('stores a record with its format version', async () => {
  const { keyValueStore, notes } = createNoteStore();

  await notes.save('a', { text: 'first' });

  expect(JSON.parse(await keyValueStore.getItem('notes/a'))).toEqual({ text: 'first', version: 1 });
});

it('loads the other records beside any corrupt one', async () => {
  const corruptJson = fc.oneof(fc.string(), fc.json(), fc.constant('{"version":1}'));
  const property = fc.asyncProperty(corruptJson, async (json) => {
    const { keyValueStore, notes } = createNoteStore();
    await notes.save('a', { text: 'first' });
    await keyValueStore.setItem('notes/b', json);
    await notes.save('c', { text: 'last' });

    expect(await notes.loadAll()).toEqual([{ text: 'first' }, { text: 'last' }]);
  });

  await fc.assert(property, { seed: 1, numRuns: 300 });
});

it('skips and keeps a record of another version', async () => {
  const { keyValueStore, notes } = createNoteStore();
  const json = JSON.stringify({ text: 'newer', version: 2 });
  await keyValueStore.setItem('notes/a', json);

  expect(await notes.loadAll()).toEqual([]);
  expect(await keyValueStore.getItem('notes/a')).toBe(json);
});

it('removes only its own records in removeAll', async () => {
  const { keyValueStore, notes } = createNoteStore();
  await notes.save('a', { text: 'first' });
  await keyValueStore.setItem('notesArchive/a', '{}');

  await notes.removeAll();

  expect(await keyValueStore.getAllKeys()).toEqual(['notesArchive/a']);
});
