import { renderHook } from '@testing-library/react-native';
import { createFakeDevice } from '../../../test/device/createFakeDevice';
import { DeviceProvider, useDevice } from '.';

test('useDevice returns the adapters given to the provider', () => {
  const device = createFakeDevice();

  const { result } = renderHook(useDevice, {
    wrapper: ({ children }) => <DeviceProvider device={device}>{children}</DeviceProvider>,
  });

  expect(result.current).toBe(device);
});
