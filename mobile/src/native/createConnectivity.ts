import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services/types';

export function createConnectivity(): Connectivity {
  // The default reachability check polls a Google server, and the app makes no third-party request.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online, so that sync makes the attempt.
    onChange: listener => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
