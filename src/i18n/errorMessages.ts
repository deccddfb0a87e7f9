import { t } from '.';
import errors from '../locales/en/errors.json';
import type { components } from '../services/api/schema';

// The annotation makes a server error code with no wording a compile error.
const messagesByCode: Record<components['schemas']['ErrorCode'], string> = errors;

const isKnownCode = (code: unknown): code is keyof typeof errors =>
  typeof code === 'string' && Object.keys(messagesByCode).includes(code);

/** Returns the learner's wording for an error code, or for a thrown value that has a `code`. */
export const getErrorMessage = (error: unknown): string => {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : error;
  return t(`errors.${isKnownCode(code) ? code : 'unknown'}`);
};
