import { InMemoryServer, IN_MEMORY_API_URL } from '../../../test/server/InMemoryServer';
import { createApiClient } from './createApiClient';

it('sends no request whose signal is already aborted', async () => {
  const server = new InMemoryServer();
  const api = createApiClient({ apiUrl: IN_MEMORY_API_URL, headers: {} });
  const controller = new AbortController();
  controller.abort();

  const call = api.POST('/grade', { body: { attemptId: 'id' }, signal: controller.signal });

  await expect(call).rejects.toThrow('aborted before it was sent');
  expect(server.requests).toEqual([]);
});
