import { focusManager, onlineManager } from '@tanstack/react-query';
import * as Network from 'expo-network';
import { AppState } from 'react-native';

/** Connects react-query to the phone's foreground and network state. */
export function subscribeToDeviceState(): void {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setFocused(appState === 'active');
    });
    return () => subscription.remove();
  });

  onlineManager.setEventListener((setOnline) => {
    const applyNetworkState = ({ isConnected }: Network.NetworkState): void => {
      setOnline(isConnected !== false);
    };
    const readNetworkState = (): void => {
      void Network.getNetworkStateAsync().then(applyNetworkState);
    };
    readNetworkState();
    const subscriptions = [
      Network.addNetworkStateListener(applyNetworkState),
      // A suspended app receives no network events.
      AppState.addEventListener('change', readNetworkState),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  });
}
