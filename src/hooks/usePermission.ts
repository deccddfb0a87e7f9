import { useRef, useState } from 'react';

import { useDevice, type PermissionName, type PermissionStatus } from '../services/device';

export interface PermissionPrompt {
  name: PermissionName;
  status: Exclude<PermissionStatus, 'granted'>;
  /** Called once the dialog has gone, with whether the learner took its action. */
  onAnswer: (isAccepted: boolean) => void;
}

/** Render `<PermissionDialog prompt={permissionPrompt} />` wherever this hook is used. */
export const usePermission = () => {
  const { permissions } = useDevice();
  const [permissionPrompt, setPermissionPrompt] = useState<PermissionPrompt | null>(null);
  const isAskingRef = useRef(false);

  const showPrompt = (name: PermissionName, status: PermissionPrompt['status']) =>
    new Promise<boolean>(onAnswer => setPermissionPrompt({ name, status, onAnswer }));

  const askForPermission = async (name: PermissionName): Promise<boolean> => {
    let status = await permissions.checkPermission(name);
    if (status === 'undetermined') {
      if (!(await showPrompt(name, status))) {
        return false;
      }
      status = await permissions.requestPermission(name);
    }
    if (status === 'granted') {
      return true;
    }
    if (status === 'unavailable') {
      await showPrompt(name, status);
    } else if (await showPrompt(name, 'denied')) {
      await permissions.openSettings();
    }
    return false;
  };

  /** Explains and requests the permission, or offers Settings. Resolves to whether it is granted. */
  const ensurePermission = async (name: PermissionName): Promise<boolean> => {
    if (isAskingRef.current) {
      return false;
    }
    isAskingRef.current = true;
    try {
      return await askForPermission(name);
    } finally {
      isAskingRef.current = false;
      setPermissionPrompt(null);
    }
  };

  return { ensurePermission, permissionPrompt };
};
