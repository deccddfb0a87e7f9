import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '../../../test/device/createFakeDevice';
import { JsonStorage } from '../storage';
import { ImportDraft } from './ImportDraft';

let device;
let uploads;

const openDraft = () =>
  ImportDraft.open({
    device,
    uploads,
    storage: new JsonStorage(createAsyncStorage('drafts'), 'ada'),
  });

const openDraftWithPhotos = async count => {
  const draft = await openDraft();
  draft.addPhotos(Array.from({ length: count }, () => device.createFile('ada')));
  await waitFor(() => expect(device.files.removeFile).toHaveBeenCalledTimes(count));
  return { draft, photos: draft.state.getState().photos };
};

const listEnqueuedFiles = () => uploads.enqueuePhotos.mock.calls[0][1];

beforeEach(() => {
  device = createFakeDevice();
  uploads = { enqueuePhotos: jest.fn() };
});

test("imports in the learner's order", async () => {
  const { draft, photos } = await openDraftWithPhotos(3);

  draft.movePhoto(2, 0);
  await draft.importPhotos('chapter');

  expect(listEnqueuedFiles()).toEqual([photos[2].file, photos[0].file, photos[1].file]);
});

test('applies two turns to the file in one compression', async () => {
  const { draft, photos } = await openDraftWithPhotos(1);
  device.resizer.compressImage.mockClear();

  draft.rotatePhoto(draft.state.getState().photos[0]);
  draft.rotatePhoto(draft.state.getState().photos[0]);
  await draft.importPhotos('chapter');

  expect(device.resizer.compressImage.mock.calls).toEqual([[photos[0].file, 180]]);
});

test('an import started at once waits for compression', async () => {
  const draft = await openDraft();

  draft.addPhotos([device.createFile('ada')]);
  await draft.importPhotos('chapter');

  expect(listEnqueuedFiles()).toMatchObject([{ height: 2000 }]);
});

test('a file found unreadable during an import stops it, and is reported', async () => {
  const draft = await openDraft();
  device.resizer.compressImage.mockRejectedValueOnce(new Error('decode failed'));

  draft.addPhotos([device.createFile('ada'), device.createFile('ada')]);
  await draft.importPhotos('chapter');

  expect(uploads.enqueuePhotos).not.toHaveBeenCalled();
  expect(draft.state.getState()).toMatchObject({ unreadableCount: 1, photos: [{}] });
});

test('only the enqueued files remain after an import', async () => {
  const { draft, photos } = await openDraftWithPhotos(3);
  draft.rotatePhoto(photos[0]);
  draft.removePhoto(photos[1]);

  await draft.importPhotos('chapter');

  const enqueuedNames = new Set(listEnqueuedFiles().map(file => file.fileName));
  await waitFor(() => expect(device.storedFileNames).toEqual(enqueuedNames));
});

test('a failed import keeps the photos', async () => {
  const { draft, photos } = await openDraftWithPhotos(2);
  uploads.enqueuePhotos.mockRejectedValueOnce(new Error('disk full'));

  await expect(draft.importPhotos('chapter')).rejects.toThrow('disk full');

  expect(draft.state.getState().photos).toEqual(photos);
});

test('undoing a removal restores the position', async () => {
  const { draft, photos } = await openDraftWithPhotos(3);

  draft.removePhoto(photos[1]);
  draft.undoRemoval();

  expect(draft.state.getState().photos).toEqual(photos);
});

test('compression that the app was killed during resumes at the next launch', async () => {
  device.resizer.compressImage.mockReturnValueOnce(new Promise(() => {}));
  (await openDraft()).addPhotos([device.createFile('ada')]);
  await waitFor(() => expect(device.resizer.compressImage).toHaveBeenCalled());

  await (await openDraft()).importPhotos('chapter');

  expect(listEnqueuedFiles()).toMatchObject([{ height: 2000 }]);
});

test('stores nothing when a compression ends after the session', async () => {
  const { draft } = await openDraftWithPhotos(1);
  const compressedFile = device.createFile('ada');
  let finishCompression;
  device.resizer.compressImage.mockReturnValueOnce(
    new Promise(resolve => (finishCompression = resolve)),
  );
  draft.addPhotos([device.createFile('ada')]);
  await waitFor(() => expect(device.resizer.compressImage).toHaveBeenCalledTimes(2));
  await draft.stop();
  await createAsyncStorage('drafts').clear();

  finishCompression(compressedFile);

  await waitFor(() => expect(device.storedFileNames).not.toContain(compressedFile.fileName));
  expect(await createAsyncStorage('drafts').getAllKeys()).toEqual([]);
});
