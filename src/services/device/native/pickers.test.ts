import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { fakeDisk } from '../../../../test/device/fakeBlobUtil';
import { camera, pdfPicker, photos } from './pickers';

jest.mock(
  'react-native-blob-util',
  () => require('../../../../test/device/fakeBlobUtil').fakeBlobUtil,
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { pdf: 'com.adobe.pdf' },
}));

const readStoredFile = ({ fileName }) => fakeDisk.get(`/My Documents/users/${fileName}`);

test('a cancelled capture gives null', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await camera.capturePhoto('ada')).toBeNull();
});

test('a camera error code rejects', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(camera.capturePhoto('ada')).rejects.toThrow('camera_unavailable');
});

test("picked photos are stored in the picker's order", async () => {
  fakeDisk.set('/tmp/b', 'first').set('/tmp/a', 'second');
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/b' }, { uri: 'file:///tmp/a' }],
  });

  expect((await photos.pickPhotos('ada')).map(readStoredFile)).toEqual(['first', 'second']);
});

test('a picked PDF is stored with its display name', async () => {
  fakeDisk.set('/cache/document.pdf', '%PDF');
  pick.mockResolvedValue([{ uri: 'content://documents/7', name: 'Week 1/2.pdf' }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/document.pdf' }]);

  const pdf = await pdfPicker.pickPdf('ada');

  expect([pdf.displayName, readStoredFile(pdf)]).toEqual(['Week 1/2.pdf', '%PDF']);
});

test('a cancelled PDF picker gives null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pdfPicker.pickPdf('ada')).toBeNull();
});

test('a PDF that cannot be copied rejects', async () => {
  pick.mockResolvedValue([{ uri: 'content://documents/7', name: 'Notes.pdf' }]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'no space left' }]);

  await expect(pdfPicker.pickPdf('ada')).rejects.toThrow('no space left');
});
