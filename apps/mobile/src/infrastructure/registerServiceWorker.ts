import { Platform } from "react-native";

/**
 * Lets the browser build start without a network, and asks the browser not to evict its storage.
 * A browser may refuse either, in a private window for example; the app then works as a web page.
 */
export function registerServiceWorker(): void {
  if (Platform.OS !== "web" || !("serviceWorker" in navigator)) return;
  void Promise.allSettled([
    navigator.serviceWorker.register("/app/service-worker.js"),
    navigator.storage.persist(),
  ]);
}
