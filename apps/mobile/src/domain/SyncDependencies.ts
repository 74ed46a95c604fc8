import type { ApiClient } from "../api/apiClient";
import type { BillingService } from "./BillingService";
import type { ForegroundMonitor } from "./ForegroundMonitor";
import type { KeyValueStorage } from "./KeyValueStorage";
import type { LockManager } from "./LockManager";
import type { MediaDependencies } from "./MediaDependencies";
import type { NetworkMonitor } from "./NetworkMonitor";
import type { RealtimeClient } from "./RealtimeClient";
import type { TabChannel } from "./TabChannel";
import type { TokenStore } from "./TokenStore";

/** What the sync engine needs of its platform. None of it involves React. */
export type SyncDependencies = Pick<
  MediaDependencies,
  "fileStore" | "imageCache" | "photoUploader"
> & {
  apiClient: ApiClient;
  billingService: BillingService;
  foregroundMonitor: ForegroundMonitor;
  lockManager: LockManager;
  networkMonitor: NetworkMonitor;
  realtimeClient: RealtimeClient;
  storage: KeyValueStorage;
  tabChannel: TabChannel;
  tokenStore: TokenStore;
  /** Returns a random UUID. */
  generateId: () => string;
  /** The device's time in milliseconds. It stamps work and never orders it. */
  getTime: () => number;
  /** Receives unexpected failures of background work. */
  reportError: (error: unknown) => void;
};
