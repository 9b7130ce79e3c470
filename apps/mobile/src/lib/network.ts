import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Reports now and at each change. The internet is not asked for: the server may be in the salon. */
export function watchNetwork(report: (hasNetwork: boolean) => void): () => void {
  const tell = ({ isConnected }: NetworkState): void => report(isConnected !== false);
  const subscription = addNetworkStateListener(tell);
  void getNetworkStateAsync().then(tell);
  return () => subscription.remove();
}
