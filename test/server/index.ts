export type { PageReading } from './createExtraction';
export { IN_MEMORY_API_URL, InMemoryServer } from './InMemoryServer';
export { EMAIL_CODE } from './routes/createAccountRoutes';
export { RouteError, type RouteRequest, type Routes } from './routing';
