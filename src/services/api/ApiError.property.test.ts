import fc from 'fast-check';

import { classifyFailure, createResponseError } from './ApiError';

describe('createResponseError', () => {
  it('keeps a write queued when a proxy answers with a body of its own', () => {
    const proxyError = fc.record({ code: fc.integer(), message: fc.jsonValue() });
    const body = fc.oneof(
      fc.string(),
      fc.json(),
      proxyError.map(error => JSON.stringify(error)),
    );

    fc.assert(
      fc.property(fc.constantFrom(403, 404, 502, 503), body, (status, text) => {
        expect(classifyFailure(createResponseError(status, text))).toBe('transient');
      }),
      { seed: 1 },
    );
  });
});
