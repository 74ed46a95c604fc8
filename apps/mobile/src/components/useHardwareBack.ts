import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Runs `onBack` for Android's back button and a browser's Escape key, while `isEnabled`. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return;
    if (Platform.OS === "web") {
      const handleKeyDown = (event: KeyboardEvent): void => {
        if (event.key === "Escape" && !event.isComposing) handleBack();
      };
      // The capture phase is needed because a text input stops the event's propagation.
      document.addEventListener("keydown", handleKeyDown, true);
      return () => document.removeEventListener("keydown", handleKeyDown, true);
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
