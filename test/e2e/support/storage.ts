import type { Page } from '@playwright/test';

/** Rejects every later write to the preview's storage worker, as a full device does. */
export const failStorageWrites = async (page: Page): Promise<void> => {
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (request) {
      if (request.operation.name === 'setMany') {
        const outcome = { status: 'rejected', reason: new Error('injected by the test') };
        this.dispatchEvent(new MessageEvent('message', { data: { id: request.id, outcome } }));
      } else {
        postMessage.call(this, request);
      }
    };
  });
};

/** From the next page load, leaves pending every read of a key that contains `keyPart`. */
export const holdStorageReads = async (page: Page, keyPart: string): Promise<void> => {
  await page.addInitScript(heldKeyPart => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (request) {
      if (!request.operation.keys?.some((key: string) => key.includes(heldKeyPart))) {
        postMessage.call(this, request);
      }
    };
  }, keyPart);
};

export const listSummaryKeys = (page: Page): Promise<IDBValidKey[]> =>
  page.evaluate(async () => {
    const readResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await readResult(indexedDB.open('dogear-summaries'));
    return readResult(database.transaction('entries').objectStore('entries').getAllKeys());
  });
