import type { Schemas } from '../../src/services/api';

export interface RouteRequest<Body> {
  /** The value of the path's parameter. */
  id: string;
  query: URLSearchParams;
  /** The JSON body, or the fields of a multipart one. */
  body: Body;
}

/** Returns the JSON body, a whole `Response`, or `undefined` for a 204. */
export type RouteHandler = (request: RouteRequest<never>) => unknown;

/** Handlers by method and OpenAPI path, such as `PUT /books/{id}`. */
export type Routes = Record<string, RouteHandler>;

const ERROR_STATUSES: Partial<Record<Schemas['ErrorCode'], number>> = {
  unauthorized: 401,
  account_deleted: 401,
  not_found: 404,
  revision_conflict: 409,
  record_deleted: 410,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

export class RouteError extends Error {
  readonly code: Schemas['ErrorCode'];

  constructor(code: Schemas['ErrorCode']) {
    super(`route failed: code=${code}`);
    this.code = code;
  }

  toResponse(): Response {
    const body: Schemas['Error'] = { code: this.code, message: this.message };
    return new Response(JSON.stringify(body), { status: ERROR_STATUSES[this.code] ?? 400 });
  }
}

export const matchRoute = (routes: Routes, method: string, pathname: string) => {
  for (const [routeName, handler] of Object.entries(routes)) {
    const pattern = new RegExp(`^${routeName.replace(/\{\w+\}/g, '([^/]+)')}$`);
    const match = pattern.exec(`${method} ${pathname}`);
    if (match) {
      return { routeName, handler, id: match[1] ?? '' };
    }
  }
  throw new Error(`in-memory server: no route for method=${method} pathname=${pathname}`);
};
