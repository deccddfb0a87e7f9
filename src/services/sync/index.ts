export { LiveConnection } from './LiveConnection';
export { SyncEngine, type SyncState } from './SyncEngine';
