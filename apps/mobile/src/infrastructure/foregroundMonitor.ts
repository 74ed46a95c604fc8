import { AppState } from "react-native";
import type { ForegroundMonitor } from "../domain/ForegroundMonitor";

export function createForegroundMonitor(): ForegroundMonitor {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener("change", (status) =>
        listener(status === "active"),
      );
      return () => subscription.remove();
    },
  };
}
