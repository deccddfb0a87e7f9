import type { DeviceAdapters } from '../types';
import { player, recorder } from './audio';
import { files } from './files';
import { media } from './media';
import { createOAuthAdapter } from './oauth';
import { permissions } from './permissions';
import { camera, pdfPicker, photos } from './pickers';
import { resizer } from './resizer';

export { parsePhoneSettings } from './phoneSettings';
export { syncNativeAppearance } from './syncNativeAppearance';

export const createNativeDevice = (googleClientId: string | undefined): DeviceAdapters => ({
  camera,
  photos,
  pdfPicker,
  resizer,
  files,
  media,
  recorder,
  player,
  permissions,
  oauth: createOAuthAdapter(googleClientId),
});
