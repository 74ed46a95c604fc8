export type ForegroundMonitor = {
  /** Returns a function that unsubscribes. */
  subscribe: (listener: (isForeground: boolean) => void) => () => void;
};
