import NetInfo from '@react-native-community/netinfo';

// By default netinfo probes a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

// Calls back with whether there is a network, now and on each change. Not knowing yet counts as yes.
export const watchNetwork = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
