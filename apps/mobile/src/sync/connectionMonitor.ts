import type { RequestOutcome } from "../api/apiClient";
import { isConnectionError } from "../api/ApiError";
import type { SyncDependencies } from "../domain/SyncDependencies";
import type { AppStore } from "../redux/store";
import { setClockOffsetMinutes, setIsOnline } from "../redux/uiSlice";
import { fetchIsServerHealthy, HEALTH_PATH } from "../services/health";
import { computeBackoffDelayMs } from "./retryScheduler";

const MINUTE_MS = 60_000;
const MAX_CLOCK_OFFSET_MS = 5 * MINUTE_MS;

export type ConnectionMonitor = {
  /** Asks whether the server itself answers, and sets `ui.isOnline` accordingly. */
  checkHealth: () => Promise<boolean>;
  /** Increases whenever the link changes, the server is unreachable or the app is suspended. */
  getInterruptionCount: () => number;
};

/** Keeps `ui.isOnline` and the clock offset current until `signal` aborts. */
export function createConnectionMonitor(
  dependencies: SyncDependencies,
  store: AppStore,
  signal: AbortSignal,
): ConnectionMonitor {
  const { apiClient, foregroundMonitor, networkMonitor, getTime, reportError } = dependencies;
  let currentProbe: Promise<boolean> | null = null;
  let hasLink = true;
  let failureCount = 0;
  let interruptionCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function recordHealth(isHealthy: boolean): void {
    failureCount = isHealthy ? 0 : failureCount + 1;
    if (!isHealthy) {
      interruptionCount += 1;
      const delayMs = computeBackoffDelayMs(failureCount, Math.random());
      timer = setTimeout(() => void checkHealth(), delayMs);
    }
    store.dispatch(setIsOnline(isHealthy));
  }

  /** Supersedes a running probe, which may hang on a link that no longer exists. */
  function startProbe(): Promise<boolean> {
    clearTimeout(timer);
    const probe = fetchIsServerHealthy(apiClient).then((isHealthy) => {
      if (probe === currentProbe && !signal.aborted) {
        currentProbe = null;
        recordHealth(isHealthy);
      }
      return isHealthy;
    });
    currentProbe = probe;
    return probe;
  }

  function checkHealth(): Promise<boolean> {
    return currentProbe ?? startProbe();
  }

  function handleLinkChange(isConnected: boolean): void {
    if (isConnected === hasLink) {
      // Android repeats the event when the signal's strength changes, and when a portal is passed.
      if (!store.getState().ui.isOnline) void checkHealth();
      return;
    }
    hasLink = isConnected;
    interruptionCount += 1;
    failureCount = 0;
    if (!isConnected) store.dispatch(setIsOnline(false));
    void startProbe();
  }

  function recordServerDate(serverDate: string): void {
    const offsetMs = getTime() - Date.parse(serverDate);
    const minutes = Math.abs(offsetMs) > MAX_CLOCK_OFFSET_MS ? Math.round(offsetMs / MINUTE_MS) : 0;
    if (minutes !== store.getState().ui.clockOffsetMinutes) {
      store.dispatch(setClockOffsetMinutes(minutes));
    }
  }

  function handleRequestOutcome({ path, error, serverDate }: RequestOutcome): void {
    if (serverDate) recordServerDate(serverDate);
    const contradictsState = isConnectionError(error) === store.getState().ui.isOnline;
    if (contradictsState && path !== HEALTH_PATH) void checkHealth();
  }

  const unsubscribers = [
    apiClient.subscribe(handleRequestOutcome),
    networkMonitor.subscribe(handleLinkChange),
    foregroundMonitor.subscribe(() => (interruptionCount += 1)),
  ];
  signal.addEventListener("abort", () => {
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  });
  networkMonitor.getIsConnected().then(handleLinkChange, reportError);

  return { checkHealth, getInterruptionCount: () => interruptionCount };
}
