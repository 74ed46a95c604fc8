import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { useEffect } from "react";
import { Dimensions, Platform } from "react-native";

const MIN_TABLET_SIDE = 600;

/** A tablet rotates freely. A phone stays upright, because its keyboard would fill a wide window. */
export function useOrientationPolicy(): void {
  useEffect(() => {
    if (Platform.OS === "web") return;

    function applyPolicy(): void {
      const { width, height } = Dimensions.get("screen");
      const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
      // The system refuses a lock in split screen, where every layout works anyway.
      lockAsync(isTablet ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP).catch(
        () => undefined,
      );
    }

    applyPolicy();
    // A foldable device changes between phone and tablet while the app runs.
    const subscription = Dimensions.addEventListener("change", applyPolicy);
    return () => subscription.remove();
  }, []);
}
