import { parsePhoneSettings } from './phoneSettings';

test('a debug build accepts plain HTTP and drops a trailing slash', () => {
  const { apiUrl } = parsePhoneSettings({ API_URL: 'http://192.168.1.20:8080/' }, true);

  expect(apiUrl).toBe('http://192.168.1.20:8080');
});

test('a release build refuses plain HTTP', () => {
  expect(() => parsePhoneSettings({ API_URL: 'http://api.test' }, false)).toThrow('https://');
});

test('a missing API_URL is named in the error', () => {
  expect(() => parsePhoneSettings({}, true)).toThrow('API_URL');
});
