import { fakeBlobUtil, fakeDisk } from '../../../../test/device/fakeBlobUtil';
import { MissingFileError } from '../errors';
import { files, storeTemporaryFile } from './files';

jest.mock(
  'react-native-blob-util',
  () => require('../../../../test/device/fakeBlobUtil').fakeBlobUtil,
);

const storePhoto = userId => {
  fakeDisk.set('/tmp/photo 1.heic', 'pixels');
  return storeTemporaryFile(userId, 'file:///tmp/photo%201.heic', 'image/heic');
};

beforeEach(() => fakeDisk.clear());
afterEach(() => jest.restoreAllMocks());

test('moves a temporary file into the documents directory', async () => {
  const file = await storePhoto('ada');

  expect(file.byteCount).toBe(6);
  expect([...fakeDisk.keys()]).toEqual([`/My Documents/users/${file.fileName}`]);
});

test('resolves a stored name after the container path changes', async () => {
  const { fileName } = await storePhoto('ada');

  jest.replaceProperty(fakeBlobUtil.fs.dirs, 'DocumentDir', '/New Container');

  expect(files.getFileUri(fileName)).toBe(`file:///New%20Container/users/${fileName}`);
});

test("removes one user's files and keeps another's", async () => {
  await storePhoto('ada');
  await storePhoto('ada');
  const keptFile = await storePhoto('grace');

  await files.removeUserFiles('ada');

  expect([...fakeDisk.keys()]).toEqual([`/My Documents/users/${keptFile.fileName}`]);
});

test('removing a missing file succeeds', async () => {
  await expect(files.removeFile('ada/missing.jpg')).resolves.toBeUndefined();
});

test('uploading a missing file rejects with MissingFileError', async () => {
  const file = { fileName: 'ada/missing.jpg', mimeType: 'image/jpeg', byteCount: 1 };

  const upload = files.uploadFile({ url: 'https://api.test', headers: {}, fields: {}, file });

  await expect(upload).rejects.toBeInstanceOf(MissingFileError);
});
