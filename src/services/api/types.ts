import type { components } from './schema';

export type Schemas = components['schemas'];

/** The server's codes, and the failures that happen before a server answers. */
export type AppErrorCode =
  Schemas['ErrorCode'] | 'network_unavailable' | 'timeout' | 'file_missing';
