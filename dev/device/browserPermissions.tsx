import type {
  PermissionName,
  PermissionsAdapter,
  PermissionStatus,
} from '../../src/services/device';
import { showSystemDialog } from './showSystemDialog';

const PERMISSION_NAMES: PermissionName[] = ['camera', 'photos', 'microphone'];

const getStorageKey = (name: PermissionName) => `preview-permission:${name}`;

const getStatus = (name: PermissionName) =>
  (localStorage.getItem(getStorageKey(name)) ?? 'undetermined') as PermissionStatus;

const setIsGranted = (name: PermissionName, isGranted: boolean) =>
  localStorage.setItem(getStorageKey(name), isGranted ? 'granted' : 'denied');

/** Behaves as iOS does: one prompt, after which only Settings changes the answer. */
export const browserPermissions: PermissionsAdapter = {
  checkPermission: async name => getStatus(name),

  async requestPermission(name) {
    if (getStatus(name) === 'undetermined') {
      const isGranted = await showSystemDialog<boolean>(`Allow access to your ${name}?`, close => (
        <>
          <button onClick={() => close(true)}>Allow</button>
          <button onClick={() => close(false)}>Don’t allow</button>
        </>
      ));
      setIsGranted(name, isGranted === true);
    }
    return getStatus(name);
  },

  async openSettings() {
    await showSystemDialog('Settings', close => (
      <>
        {PERMISSION_NAMES.map(name => (
          <label key={name}>
            <input
              type="checkbox"
              defaultChecked={getStatus(name) === 'granted'}
              onChange={event => setIsGranted(name, event.target.checked)}
            />{' '}
            Allow {name}
          </label>
        ))}
        <button onClick={() => close(null)}>Back to Dogear</button>
      </>
    ));
  },
};
