import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from "../theme/metrics";

/** Returns the space that keeps content clear of the home bar and, in a tab, of the tab bar. */
export function useBottomInset(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (isInTab ? TAB_BAR_HEIGHT + 2 * TAB_BAR_MARGIN : 20);
}
