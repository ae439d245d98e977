import { configureStore } from '@reduxjs/toolkit';
import { createMemoryFileStore } from '../../dev/memoryFileStore.js';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { createMemoryKeyValueStore } from '../../tests/support/memoryKeyValueStore.js';
import { resolveOperations } from '../imaging/edit.js';
import { createMask, decodePixels, encodePng, runtime } from '../imaging/testSupport/testImages.js';
import { setSelection } from './draftMasks.js';
import { draftsReducer, selectDraft, selectDrafts, startDrafts } from './draftsSlice.js';
import { createDraft, deleteDraft, updateDraft } from './draftThunks.js';
import { appendStep, getNextOperationId, undoStep } from './editSession.js';
import { exportDraft } from './exportDraft.js';
import { openDraftPreview } from './openDraftPreview.js';

const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];

let store;
let services;
let draftId;

async function launchStore({ keyValueStore, fileStore }) {
  services = { keyValueStore, fileStore, imagingRuntime: runtime };
  store = configureStore({
    reducer: { drafts: draftsReducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services } },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  await startDrafts({ store, services });
}

async function createBlackDraft(path, options) {
  await services.fileStore.writeBytes(
    path,
    encodePng(64, 64, () => BLACK),
  );
  return (await store.dispatch(createDraft({ path, width: 64, height: 64, ...options }))).id;
}

const changeDraft = (getNextDraft) => store.dispatch(updateDraft(draftId, getNextDraft));
const getTools = () =>
  resolveOperations(selectDraft(store.getState(), draftId)).map(({ tool }) => tool);
const getFilePaths = () => [...services.fileStore.files.keys()];
const readFirstPixel = (path) => decodePixels(services.fileStore.files.get(path)).getPixel(0, 0);

function addOperation(tool, maskId = null) {
  return changeDraft((draft) =>
    appendStep(draft, { id: getNextOperationId(draft), tool, params: {}, maskId }),
  );
}

beforeEach(async () => {
  await launchStore({
    keyValueStore: createMemoryKeyValueStore(),
    fileStore: createMemoryFileStore(),
  });
  draftId = await createBlackDraft('photos/first.png');
});

it('restores three edits after the process is killed', async () => {
  ['sepia', 'blur', 'negative'].forEach((tool) => addOperation(tool));
  await launchStore(services);
  expect(getTools()).toEqual(['sepia', 'blur', 'negative']);
});

it('exports a draft after the document directory has moved', async () => {
  await addOperation('negative');
  const fileStore = createMemoryFileStore({
    initialFiles: services.fileStore.files,
    documentUri: 'file:///moved/',
  });
  await launchStore({ ...services, fileStore });
  const { path } = await store.dispatch(exportDraft(draftId));
  expect(readFirstPixel(path)).toEqual(WHITE);
});

it('deletes exported files at the next launch', async () => {
  await store.dispatch(exportDraft(draftId));
  await launchStore(services);
  expect(getFilePaths()).toEqual(['photos/first.png']);
});

it.each(['{"version":1,"id":"damaged"}', '{"version":1,', 'null'])(
  'loads the other drafts beside the record %s',
  async (json) => {
    await addOperation('sepia');
    await services.keyValueStore.setItem('drafts/damaged', json);
    await launchStore(services);
    expect(selectDrafts(store.getState())).toMatchObject([{ id: draftId }]);
  },
);

it('saves an edit whose write failed together with the next edit', async () => {
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(addOperation('sepia')).rejects.toMatchObject({
    errorCode: ErrorCode.STORAGE_WRITE_FAILED,
  });
  await addOperation('blur');
  await launchStore(services);
  expect(getTools()).toEqual(['sepia', 'blur']);
});

it('deletes an unedited draft when the next photo is opened', async () => {
  await createBlackDraft('photos/second.png');
  expect(getFilePaths()).toEqual(['photos/second.png']);
});

it('keeps an unedited camera photo, which has no other copy', async () => {
  const cameraDraftId = await createBlackDraft('photos/camera.png', { isFromCamera: true });
  await createBlackDraft('photos/second.png');
  expect(selectDrafts(store.getState())).toMatchObject([{ id: cameraDraftId }]);
});

describe('after the preview of an edited draft closes', () => {
  beforeEach(async () => {
    const preview = await store.dispatch(openDraftPreview(draftId));
    await addOperation('negative');
    await preview.closePreview();
  });

  it('has a thumbnail that shows the edit', () => {
    expect(readFirstPixel(selectDraft(store.getState(), draftId).thumbnailPath)).toEqual(WHITE);
  });

  it('leaves no file or record when the draft is deleted', async () => {
    await store.dispatch(deleteDraft(draftId));
    expect(getFilePaths()).toEqual([]);
    expect(await services.keyValueStore.getAllKeys()).toEqual([]);
  });
});

describe('the brush bitmap of an undone step', () => {
  const mask = createMask({ brushBitmapUri: 'brush.png' });
  beforeEach(async () => {
    await services.fileStore.writeBytes(mask.brushBitmapUri, new Uint8Array(1));
    await changeDraft((draft) => setSelection(draft, mask));
    await addOperation('blur', mask.id);
    await changeDraft((draft) => undoStep(setSelection(draft, null)));
  });

  it('is kept while the step can be redone', () => {
    expect(getFilePaths()).toContain(mask.brushBitmapUri);
  });

  it('is deleted when a new step replaces the redo entries', async () => {
    await addOperation('sepia');
    expect(getFilePaths()).not.toContain(mask.brushBitmapUri);
  });
});
