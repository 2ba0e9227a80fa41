import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../types';

// NetInfo would poll a third-party address. Only our server's answers decide "online".
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: NetworkMonitor = {
  subscribe: listener => NetInfo.addEventListener(() => listener()),
};
