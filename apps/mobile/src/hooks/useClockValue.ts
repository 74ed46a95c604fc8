import { useSyncExternalStore } from "react";
import { AppState, type NativeEventSubscription } from "react-native";

const MINUTE_MS = 60_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;
let foregroundSubscription: NativeEventSubscription | undefined;

function scheduleNotification(): void {
  clearTimeout(timer);
  timer = setTimeout(notifyListeners, MINUTE_MS - (Date.now() % MINUTE_MS));
}

function notifyListeners(): void {
  scheduleNotification();
  listeners.forEach((listener) => listener());
}

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) {
    scheduleNotification();
    // A timer does not run while the device sleeps.
    foregroundSubscription = AppState.addEventListener("change", notifyListeners);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(timer);
    foregroundSubscription?.remove();
  };
}

/**
 * Returns the result of `readClock`, refreshed at each full minute and on return to the foreground.
 * React Compiler would keep the result of a direct call for as long as the component is mounted.
 */
export function useClockValue(readClock: () => string): string {
  return useSyncExternalStore(subscribeToClock, readClock);
}
