export type { PageReading } from './createExtraction';
export { IN_MEMORY_API_URL, InMemoryServer } from './InMemoryServer';
export { EMAIL_CODE } from './routes/createAccountRoutes';
