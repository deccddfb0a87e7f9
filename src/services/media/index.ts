export { createMediaLoader, getMediaPath, type MediaLoader } from './createMediaLoader';
export { PageCache } from './PageCache';
