import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

function playHaptic(startFeedback: () => Promise<void>): void {
  // A rejection means that the device has no haptic hardware, which must not fail the action.
  if (Platform.OS !== "web") startFeedback().catch(() => undefined);
}

export function playSelectionHaptic(): void {
  playHaptic(selectionAsync);
}

export function playSuccessHaptic(): void {
  playHaptic(() => notificationAsync(NotificationFeedbackType.Success));
}

export function playWarningHaptic(): void {
  playHaptic(() => notificationAsync(NotificationFeedbackType.Warning));
}
