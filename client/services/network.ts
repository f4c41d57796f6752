import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google address to test for the internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells whether there is a connection, now and at each change. */
export const watchConnection = (listener: (connected: boolean) => void) =>
  NetInfo.addEventListener((state) => listener(state.isConnected !== false));
