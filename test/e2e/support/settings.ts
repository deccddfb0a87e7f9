import { existsSync } from 'node:fs';
import path from 'node:path';

// The defaults differ from those of `npm run dev`, so that both can run at once.
export const API_PORT = process.env.API_PORT ?? '8180';
export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '5273';
export const apiUrl = `http://127.0.0.1:${API_PORT}`;
export const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;

/** Returns a database of the tests' own on the server that DATABASE_URL names. */
export const getDatabaseUrl = (): string => {
  const url = new URL(
    process.env.DATABASE_URL ?? 'postgres://127.0.0.1:5432/dogear?sslmode=disable',
  );
  url.pathname += '_e2e';
  return url.href;
};

/** Returns undefined to let Playwright use the browser from `npx playwright install chromium`. */
export const findChromium = (): string | undefined => {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
};

export const getSamplePath = (fileName: string): string =>
  path.resolve(__dirname, '../../../dev/samples/files', fileName);
