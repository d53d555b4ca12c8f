import NetInfo, {useNetInfo} from '@react-native-community/netinfo';

// NetInfo would otherwise test the connection by calling a third party's server.
NetInfo.configure({reachabilityShouldRun: () => false});

/** False only when the device is known to have no connection. */
export const useOnline = () => useNetInfo().isConnected !== false;
