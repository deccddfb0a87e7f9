import { parseIsbn } from './isbn';

it.each([
  ['9780306406157', '9780306406157'],
  ['ISBN 978-0-306-40615-7', '9780306406157'],
  ['isbn-13: 978‑0‑306‑40615‑7 ', '9780306406157'],
  ['\u200e 9 780306 406157', '9780306406157'],
  ['ISBN-10 0-8044-2957-x', '080442957X'],
  ['ISBN 1305073479', '1305073479'],
])('accepts %p', (text, isbn) => {
  expect(parseIsbn(text)).toEqual({ isbn });
});

it.each(['978-0-306-40615-8', '0-306-40615-3'])('reports the wrong check digit of %p', text => {
  expect(parseIsbn(text)).toEqual({ errorCode: 'isbn_check_digit_invalid' });
});

it.each(['', '978030640615', 'Human Biology', '4006381333931'])(
  'reports that %p is not an ISBN',
  text => {
    expect(parseIsbn(text)).toEqual({ errorCode: 'isbn_invalid' });
  },
);
