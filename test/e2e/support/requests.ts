import type { Page, Route } from '@playwright/test';
import type { components } from '../../../src/services/api/schema';
import { apiUrl } from './settings';

type ErrorCode = components['schemas']['ErrorCode'];

const fulfillWithError = (route: Route, code: ErrorCode, status: number) =>
  route.fulfill({ status, json: { code, message: 'injected by the test' } });

/** Answers every API request that matches `pathGlob` with an error, until `page.unrouteAll()`. */
export const failRequests = async (
  page: Page,
  pathGlob: string,
  code: ErrorCode = 'service_unavailable',
  status = 503,
): Promise<void> => {
  await page.route(apiUrl + pathGlob, route => fulfillWithError(route, code, status));
};

/** Leaves matching API requests pending. The returned function fails them, and all later ones. */
export const holdRequests = async (page: Page, pathGlob: string) => {
  const heldRoutes: Route[] = [];
  await page.route(apiUrl + pathGlob, route => {
    heldRoutes.push(route);
  });
  return async (code: ErrorCode = 'service_unavailable', status = 503): Promise<void> => {
    await failRequests(page, pathGlob, code, status);
    await Promise.all(heldRoutes.map(route => fulfillWithError(route, code, status)));
  };
};

/** Replaces the pages in the response to a device's first pull. */
export const replaceFeedPages = async (page: Page, pages: unknown[]): Promise<void> => {
  await page.route(`${apiUrl}/changes?cursor=0*`, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), pages } });
  });
};
