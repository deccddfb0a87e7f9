export { DeviceProvider, useDevice } from './DeviceContext';
export { MediaStatusError, MissingFileError } from './errors';
export { imageCompression } from './imageCompression';
export type * from './types';
