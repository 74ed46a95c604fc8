import { getRandomValues } from "expo-crypto";
import { Platform } from "react-native";
import { v4 as createUuid } from "uuid";
import { createApiClient } from "../api/apiClient";
import type { AppDependencies } from "../domain/AppDependencies";
import { createSocketRealtimeClient } from "../services/realtime/socketRealtimeClient";
import { createMediaDependencies } from "./createMediaDependencies";
import { createForegroundMonitor } from "./foregroundMonitor";
import { createHttpBillingService } from "./HttpBillingService";
import { NativeDateInput } from "./native/NativeDateInput";
import { createNativeDocumentPicker } from "./native/nativeDocumentPicker";
import { NativeDocumentView } from "./native/NativeDocumentView";
import { createNativeKeyValueStorage } from "./native/nativeKeyValueStorage";
import { createNativeTabChannel } from "./native/nativeTabChannel";
import { createNativeTokenStore } from "./native/nativeTokenStore";
import { createNetworkMonitor } from "./networkMonitor";
import { createProcessLockManager } from "./processLockManager";
import { WebDateInput } from "./web/WebDateInput";
import { createWebDocumentPicker } from "./web/webDocumentPicker";
import { WebDocumentView } from "./web/WebDocumentView";
import { createWebKeyValueStorage } from "./web/webKeyValueStorage";
import { createWebLockManager } from "./web/webLockManager";
import { createWebTabChannel } from "./web/webTabChannel";
import { createWebTokenStore } from "./web/webTokenStore";

type DependencyOptions = { apiUrl?: string; reportError?: (error: unknown) => void };

function getDefaultApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl;
  if (Platform.OS === "web") return window.location.origin;
  throw new Error("EXPO_PUBLIC_API_URL must be set when the iOS or Android app is built");
}

export function createDependencies({
  apiUrl = getDefaultApiUrl(),
  reportError = console.error,
}: DependencyOptions = {}): AppDependencies {
  const isWeb = Platform.OS === "web";
  const apiClient = createApiClient(apiUrl);
  const storage = isWeb ? createWebKeyValueStorage() : createNativeKeyValueStorage();
  return {
    ...createMediaDependencies(),
    apiClient,
    billingService: createHttpBillingService(apiClient),
    realtimeClient: createSocketRealtimeClient(apiClient.baseUrl),
    networkMonitor: createNetworkMonitor(),
    foregroundMonitor: createForegroundMonitor(),
    storage,
    tokenStore: isWeb ? createWebTokenStore(storage) : createNativeTokenStore(),
    lockManager: isWeb ? createWebLockManager() : createProcessLockManager(),
    tabChannel: isWeb ? createWebTabChannel() : createNativeTabChannel(),
    DateInput: isWeb ? WebDateInput : NativeDateInput,
    DocumentView: isWeb ? WebDocumentView : NativeDocumentView,
    documentPicker: isWeb ? createWebDocumentPicker() : createNativeDocumentPicker(),
    // A browser has `randomUUID` only over HTTPS, which a plant's intranet may lack.
    generateId: () => createUuid({ random: getRandomValues(new Uint8Array(16)) }),
    getTime: () => Date.now(),
    reportError,
  };
}
