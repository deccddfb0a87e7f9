import { sendMultipart, UPLOAD_IDLE_TIMEOUT_MS } from './sendMultipart';

let request;

const startUpload = (options = {}) =>
  sendMultipart({ url: 'https://api.test', headers: {}, fields: { id: '1' }, ...options }, body =>
    body.append('file', 'content'),
  );

beforeEach(() => {
  jest.useFakeTimers();
  request = {
    upload: {},
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    send: jest.fn(),
    abort: jest.fn(() => request.onabort()),
  };
  global.XMLHttpRequest = jest.fn(() => request);
});

afterEach(() => jest.useRealTimers());

test('sends the fields before the file', () => {
  startUpload();

  expect([...request.send.mock.calls[0][0].keys()]).toEqual(['id', 'file']);
});

test('resolves with an error status and its body', async () => {
  const upload = startUpload();

  Object.assign(request, { status: 413, responseText: '{}' }).onload();

  expect(await upload).toEqual({ status: 413, body: '{}' });
});

test('rejects when the signal aborts', async () => {
  const controller = new AbortController();
  const upload = startUpload({ signal: controller.signal });

  controller.abort();

  await expect(upload).rejects.toThrow('aborted');
});

test('rejects a stalled upload', async () => {
  const upload = startUpload();

  jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS);

  await expect(upload).rejects.toThrow('timeout');
});

test('keeps a slow upload that still makes progress', () => {
  startUpload();

  jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);
  request.upload.onprogress({ loaded: 1, total: 4 });
  jest.advanceTimersByTime(UPLOAD_IDLE_TIMEOUT_MS - 1);

  expect(request.abort).not.toHaveBeenCalled();
});
