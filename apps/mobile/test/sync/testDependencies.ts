import { createHash, randomUUID } from "node:crypto";
import type { SyncDependencies } from "../../src/domain/SyncDependencies";
import { createImageCache } from "../../src/infrastructure/media/imageCache";
import { createNativeTabChannel } from "../../src/infrastructure/native/nativeTabChannel";
import { createProcessLockManager } from "../../src/infrastructure/processLockManager";
import { createWebTokenStore } from "../../src/infrastructure/web/webTokenStore";
import { createMemoryFileStore } from "./memoryFileStore";
import { createMemoryStorage } from "./memoryStorage";

const subscribeToNothing = () => () => {};

/** A device in memory that reaches nothing but `overrides.apiClient`. */
export function createTestDependencies(
  overrides: Partial<SyncDependencies> & Pick<SyncDependencies, "apiClient">,
): SyncDependencies {
  const {
    apiClient,
    storage = createMemoryStorage(),
    fileStore = createMemoryFileStore(),
  } = overrides;
  return {
    storage,
    fileStore,
    tokenStore: createWebTokenStore(storage),
    imageCache: createImageCache(fileStore, async (bytes) =>
      createHash("sha256").update(bytes).digest("hex"),
    ),
    billingService: {
      getEntitlement: (workspaceId) =>
        apiClient.get(`/workspaces/${workspaceId}/entitlement`, { expectedField: "effectivePlan" }),
      openManage: async () => {},
    },
    photoUploader: { uploadFile: () => Promise.reject(new Error("Network request failed")) },
    lockManager: createProcessLockManager(),
    tabChannel: createNativeTabChannel(),
    networkMonitor: { getIsConnected: async () => true, subscribe: subscribeToNothing },
    foregroundMonitor: { subscribe: subscribeToNothing },
    realtimeClient: { connect: subscribeToNothing },
    generateId: randomUUID,
    getTime: () => Date.now(),
    reportError: console.error,
    ...overrides,
  };
}
