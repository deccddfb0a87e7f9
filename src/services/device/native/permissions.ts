import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type { PermissionName, PermissionsAdapter, PermissionStatus } from '../types';

/** Returns null where no permission exists: Android's photo picker runs outside the app. */
const getPermission = (name: PermissionName): Permission | null =>
  (Platform.OS === 'ios'
    ? {
        camera: PERMISSIONS.IOS.CAMERA,
        photos: PERMISSIONS.IOS.PHOTO_LIBRARY,
        microphone: PERMISSIONS.IOS.MICROPHONE,
      }
    : {
        camera: PERMISSIONS.ANDROID.CAMERA,
        photos: null,
        microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
      })[name];

// The library's `denied` means that the prompt can still be shown.
const STATUS_BY_LIBRARY_STATUS: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'unavailable',
};

const queryStatus = async (name: PermissionName, query: typeof check) => {
  const permission = getPermission(name);
  return permission ? STATUS_BY_LIBRARY_STATUS[await query(permission)] : 'granted';
};

export const permissions: PermissionsAdapter = {
  checkPermission: name => queryStatus(name, check),
  requestPermission: name => queryStatus(name, request),
  openSettings: () => openSettings('application'),
};
