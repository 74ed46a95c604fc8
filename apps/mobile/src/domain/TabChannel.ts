/** The part of the shared storage that another tab has changed. */
export type TabTopic = "auth" | "integrity" | "outbox";

/** Notifies the app's other browser tabs, never the publishing one. */
export type TabChannel = {
  publish: (topic: TabTopic) => void;
  /** Returns a function that unsubscribes. */
  subscribe: (listener: (topic: TabTopic) => void) => () => void;
};
