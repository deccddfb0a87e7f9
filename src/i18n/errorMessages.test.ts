import { getErrorMessage } from './errorMessages';

it('words an error code', () => {
  expect(getErrorMessage('email_code_invalid')).toBe('Code invalid or expired');
});

it('words a thrown value by its code', () => {
  expect(getErrorMessage({ code: 'pdf_type_unsupported' })).toBe('This file isn’t a PDF.');
});

it.each([new Error('dial tcp: refused'), { code: 'code_of_a_later_release' }, 'constructor', null])(
  'falls back to a general message for %p',
  error => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
  },
);
