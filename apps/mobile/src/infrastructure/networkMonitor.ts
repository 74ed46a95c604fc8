import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import type { NetworkMonitor } from "../domain/NetworkMonitor";

/** `isInternetReachable` is ignored: it is false on a plant network that reaches the server. */
function hasLink(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export function createNetworkMonitor(): NetworkMonitor {
  return {
    getIsConnected: async () => hasLink(await getNetworkStateAsync()),
    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => listener(hasLink(state)));
      return () => subscription.remove();
    },
  };
}
