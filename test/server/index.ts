export type { PageReading } from './createExtraction';
export { inMemoryApiUrl, InMemoryServer } from './InMemoryServer';
export { emailCode } from './routes/createAccountRoutes';
export { RouteError, type RouteRequest, type Routes } from './routing';
