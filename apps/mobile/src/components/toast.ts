import Toast from "react-native-toast-message";
import { getErrorMessage } from "../i18n/getErrorMessage";
import { i18n } from "../i18n/i18n";
import { playWarningHaptic } from "./haptics";
import type { IconName } from "./icons";

export type ToastContent = {
  title: string;
  message?: string;
  tone?: "info" | "success" | "error" | "neutral";
  icon?: IconName;
};

export function showToast(content: ToastContent): void {
  Toast.show({
    type: "themed",
    props: content,
    visibilityTime: content.tone === "error" ? 7_000 : 4_000,
  });
}

export function showErrorToast(
  error: unknown,
  title: string = i18n.t("errors.actionFailed"),
): void {
  playWarningHaptic();
  showToast({ title, message: getErrorMessage(error), tone: "error" });
}
