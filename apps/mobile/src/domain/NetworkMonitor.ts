/** Whether the device has a network link. That is only a hint about reaching the server. */
export type NetworkMonitor = {
  getIsConnected: () => Promise<boolean>;
  /** Returns a function that unsubscribes. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
};
