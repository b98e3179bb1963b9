import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface ConnectivityService {
  /** Reports the present state soon, then each change. Returns the way to stop. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const createPhoneConnectivity = (): ConnectivityService => {
  // By default the library probes a Google address. Only `isConnected` is used here.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener => {
      const stopListening = NetInfo.addEventListener(state =>
        listener(state.isConnected !== false),
      );
      // iOS misses changes made while the app was put away.
      const returning = AppState.addEventListener('change', state => {
        if (state === 'active') {
          NetInfo.refresh();
        }
      });

      return () => {
        stopListening();
        returning.remove();
      };
    },
  };
};
