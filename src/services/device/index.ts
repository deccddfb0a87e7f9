export { DeviceProvider, useDevice } from './DeviceContext';
export { MediaStatusError, MissingFileError } from './errors';
export { IMAGE_COMPRESSION } from './imageCompression';
export type * from './types';
