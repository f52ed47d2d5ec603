import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Reports the phone's connection and foreground state to React Query. Returns a function that stops it. */
export function startConnectivityTracking(): () => void {
  // On iOS, NetInfo would poll a Google server for `isInternetReachable`, which the app does not read.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeNetInfo = NetInfo.addEventListener((state) =>
    onlineManager.setOnline(state.isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // iOS does not report a change of network that happened in the background.
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
  };
}

function subscribeToConnection(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnection, () => onlineManager.isOnline());
}
