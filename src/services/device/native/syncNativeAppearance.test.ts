import { Appearance } from 'react-native';
import { setAppearanceMode } from '../../../theme';
import { syncNativeAppearance } from './syncNativeAppearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the mode %s sets the native colour scheme to %s', (mode, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  setAppearanceMode('light');
  const unsubscribe = syncNativeAppearance();

  setAppearanceMode(mode);
  unsubscribe();

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
