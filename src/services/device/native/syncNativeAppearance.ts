import { Appearance } from 'react-native';
import { useAppearanceStore } from '../../../theme/appearanceStore';

/** Gives the system's pickers and bars the appearance that the learner chose in Settings. */
export const syncNativeAppearance = (): (() => void) => {
  const applyMode = () => {
    const { mode } = useAppearanceStore.getState();
    Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
  };
  applyMode();
  return useAppearanceStore.subscribe(applyMode);
};
