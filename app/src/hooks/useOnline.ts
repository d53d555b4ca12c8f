import NetInfo, {useNetInfo} from '@react-native-community/netinfo';
import {AppState} from 'react-native';

// NetInfo would otherwise test the connection by calling a third party's server.
NetInfo.configure({reachabilityShouldRun: () => false});
// iOS reports no change that happened in the background.
AppState.addEventListener('change', state => state === 'active' && NetInfo.refresh());

/** False only when the device is known to have no connection. */
export const useOnline = () => useNetInfo().isConnected !== false;
