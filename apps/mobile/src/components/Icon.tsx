import { memo, type ReactNode } from "react";
import { View } from "react-native";
import type { ColorName } from "../theme/colors";
import { useTheme } from "../theme/useTheme";
import { ICONS, type IconName } from "./icons";

type IconProps = { name: IconName; size?: number; color?: ColorName; isBold?: boolean };

export const Icon = memo(function Icon({
  name,
  size = 20,
  color = "onSurface",
  isBold,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} variant={isBold ? "Bold" : "Linear"} />
    </View>
  );
});
