import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import type { ColorName } from "../theme/colors";
import { useTheme } from "../theme/useTheme";

/** Decorative: the surrounding control or text announces that work is in progress. */
export function Spinner({
  size = "small",
  color = "info",
}: {
  size?: "small" | "large";
  color?: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden size={size} color={colors[color]} />;
}
