import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import createClient, { type Client } from 'openapi-fetch';
import type { components, paths } from '../../../src/services/api/schema';
import { apiUrl, getSamplePath } from './settings';

type Schemas = components['schemas'];

export const EXTRACTION_TIMEOUT_MS = 120_000;

const readJson = async <Body>(response: Response): Promise<Body> => {
  const text = await response.text();
  expect(response.ok, `${response.url}: status=${response.status} body=${text}`).toBe(true);
  return JSON.parse(text || 'null');
};

/** One account, with API calls that set up a test's data without the screens. */
export class Learner {
  readonly api: Client<paths>;
  readonly headers: Record<string, string>;

  private constructor(
    readonly email: string,
    token: string,
  ) {
    this.headers = { Authorization: `Bearer ${token}` };
    this.api = createClient<paths>({ baseUrl: apiUrl, headers: this.headers });
  }

  static async create(): Promise<Learner> {
    const email = `${randomUUID()}@example.test`;
    const response = await fetch(`${apiUrl}/dev/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email }),
    });
    return new Learner(email, (await readJson<Schemas['Session']>(response)).token);
  }

  async createChapter(title = 'Cell membranes', bookTitle = 'Human Biology') {
    const bookId = randomUUID();
    const chapterId = randomUUID();
    await this.sendJson('PUT', `/books/${bookId}`, { title: bookTitle });
    await this.sendJson('PUT', `/chapters/${chapterId}`, { bookId, title, order: 0 });
    return { bookId, chapterId };
  }

  /** Imports sample photos by file name, and returns the chapter's pages once they are read. */
  async importPhotos(chapterId: string, fileNames: string[]): Promise<Schemas['Page'][]> {
    const importId = randomUUID();
    const firstSortOrder = (await this.listPages(chapterId)).length;
    for (const [index, fileName] of fileNames.entries()) {
      const sortOrder = String(firstSortOrder + index);
      const fields = { id: randomUUID(), chapterId, importId, sortOrder };
      await this.uploadSample('/pages', fields, fileName);
    }
    return this.waitForPages(chapterId, firstSortOrder + fileNames.length);
  }

  /** Much quicker than `importPhotos`, because a text layer needs no OCR. */
  async importPdf(chapterId: string, fileName = 'the-heart.pdf', pageCount = 3) {
    const id = randomUUID();
    const firstSortOrder = (await this.listPages(chapterId)).length;
    await this.uploadSample('/imports', { id, chapterId, fileName }, fileName);
    const range = { firstPageIndex: 0, pageCount, firstSortOrder };
    await this.sendJson('POST', `/imports/${id}/pages`, range);
    return this.waitForPages(chapterId, firstSortOrder + pageCount);
  }

  approvePages(pages: Schemas['Page'][]): Promise<void> {
    return this.writePageTexts(pages, true);
  }

  /** Stores each page's `editedText`, as another device would. */
  async writePageTexts(pages: Schemas['Page'][], approved: boolean): Promise<void> {
    for (const { id, revision, editedText } of pages) {
      const write = { baseRevision: revision, text: editedText, approved, flaggedWords: [] };
      await this.sendJson('PUT', `/pages/${id}/text`, write);
    }
  }

  /** Returns the server's pages in reading order: one chapter's, or all of them. */
  async listPages(chapterId?: string): Promise<Schemas['Page'][]> {
    const response = await fetch(`${apiUrl}/changes?cursor=0`, { headers: this.headers });
    const { pages = [] } = await readJson<Schemas['ChangeSet']>(response);
    return pages
      .filter(page => chapterId === undefined || page.chapterId === chapterId)
      .sort((left, right) => left.sortOrder - right.sortOrder);
  }

  async waitForPages(chapterId: string | undefined, pageCount: number) {
    const countReadPages = async () =>
      (await this.listPages(chapterId)).filter(page => page.status !== 'extracting').length;
    await expect
      .poll(countReadPages, { timeout: EXTRACTION_TIMEOUT_MS, intervals: [250] })
      .toBe(pageCount);
    return this.listPages(chapterId);
  }

  private async sendJson(method: string, path: string, body: object): Promise<void> {
    const headers = {
      ...this.headers,
      'Content-Type': 'application/json',
      'Idempotency-Key': randomUUID(),
    };
    await readJson(await fetch(apiUrl + path, { method, headers, body: JSON.stringify(body) }));
  }

  private async uploadSample(path: string, fields: Record<string, string>, fileName: string) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', new Blob([new Uint8Array(await readFile(getSamplePath(fileName)))]));
    await readJson(await fetch(apiUrl + path, { method: 'POST', headers: this.headers, body }));
  }
}
