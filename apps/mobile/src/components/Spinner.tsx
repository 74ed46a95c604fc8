import type { ReactNode } from "react";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import type { ColorName } from "../theme/colors";
import { useTheme } from "../theme/useTheme";

/** Decorative: the surrounding control or text announces that work is in progress. */
export function Spinner({
  size = 20,
  color = "info",
}: {
  size?: number;
  color?: ColorName;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <ActivityIndicator size={size} color={colors[color]} />
    </View>
  );
}
