import { getRandomValues } from "expo-crypto";
import { Platform } from "react-native";
import { v4 as createUuid } from "uuid";
import { createApiClient } from "../api/apiClient";
import type { AppDependencies } from "../domain/AppDependencies";
import { createSocketRealtimeClient } from "../services/realtime/socketRealtimeClient";
import { createForegroundMonitor } from "./foregroundMonitor";
import { createHttpBillingService } from "./HttpBillingService";
import type * as NativeAdapters from "./native/createNativeAdapters";
import { createNetworkMonitor } from "./networkMonitor";
import type { PlatformAdapters } from "./PlatformAdapters";
import type * as WebAdapters from "./web/createWebAdapters";

type DependencyOptions = { apiUrl?: string; reportError?: (error: unknown) => void };

function getDefaultApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl;
  if (Platform.OS === "web") return window.location.origin;
  throw new Error("EXPO_PUBLIC_API_URL must be set when the iOS or Android app is built");
}

/* eslint-disable @typescript-eslint/no-require-imports -- An `import` would bundle and evaluate
   the other platform's adapters too. */
function createPlatformAdapters(): PlatformAdapters {
  return Platform.OS === "web"
    ? (require("./web/createWebAdapters") as typeof WebAdapters).createWebAdapters()
    : (require("./native/createNativeAdapters") as typeof NativeAdapters).createNativeAdapters();
}
/* eslint-enable @typescript-eslint/no-require-imports */

export function createDependencies({
  apiUrl = getDefaultApiUrl(),
  reportError = console.error,
}: DependencyOptions = {}): AppDependencies {
  const apiClient = createApiClient(apiUrl);
  return {
    ...createPlatformAdapters(),
    apiClient,
    billingService: createHttpBillingService(apiClient),
    realtimeClient: createSocketRealtimeClient(apiClient.baseUrl),
    networkMonitor: createNetworkMonitor(),
    foregroundMonitor: createForegroundMonitor(),
    // A browser has `randomUUID` only over HTTPS, which a plant's intranet may lack.
    generateId: () => createUuid({ random: getRandomValues(new Uint8Array(16)) }),
    getTime: () => Date.now(),
    reportError,
  };
}
