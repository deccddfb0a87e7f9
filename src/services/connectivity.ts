import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

const NO_CONTENT_STATUS = 204;

/** Feeds TanStack's `onlineManager`, the app's one source of whether the API is reachable. */
export const watchConnectivity = (apiUrl: string): void => {
  // NetInfo's default probe calls a third party, and says nothing about our server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === NO_CONTENT_STATUS,
    useNativeReachability: false,
  });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );
};
