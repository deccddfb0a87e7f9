import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])("maps the library's %s to %s", async (libraryStatus, expectedStatus) => {
  check.mockResolvedValueOnce(libraryStatus);

  expect(await permissions.checkPermission('photos')).toBe(expectedStatus);
});

test("Android's photo picker needs no prompt", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await permissions.requestPermission('photos')).toBe('granted');
  expect(request).not.toHaveBeenCalled();
});
