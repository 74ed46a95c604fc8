import { setStringAsync } from "expo-clipboard";
import { showErrorToast, showToast } from "./toast";
import { i18n } from "../i18n/i18n";

export function copyText(text: string): void {
  setStringAsync(text).then((isCopied) => {
    if (isCopied) showToast({ title: i18n.t("common.copied"), icon: "Copy" });
    else showErrorToast(null);
  }, showErrorToast);
}
