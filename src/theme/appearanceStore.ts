import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type AppearanceMode = 'system' | 'light' | 'dark';

/** The appearance belongs to the device, so it is kept after sign-out. */
export const useAppearanceStore = create<{ mode: AppearanceMode }>()(
  persist((): { mode: AppearanceMode } => ({ mode: 'system' }), {
    name: 'appearance',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const setAppearanceMode = (mode: AppearanceMode): void => {
  useAppearanceStore.setState({ mode });
};
