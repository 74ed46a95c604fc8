import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Avatar as PaperAvatar } from "react-native-paper";
import { FONT_WEIGHTS } from "../theme/typography";
import { useTheme } from "../theme/useTheme";
import { getToneColors, type Tone } from "./tones";

type AvatarProps = { name: string; tone?: Tone; size?: number };

export const Avatar = memo(function Avatar({
  name,
  tone = "brand",
  size = 40,
}: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = getToneColors(tone);
  return (
    <View aria-hidden>
      <PaperAvatar.Text
        label={getInitials(name)}
        size={size}
        color={colors[foreground]}
        maxFontSizeMultiplier={1}
        style={{ backgroundColor: colors[background] }}
        labelStyle={[FONT_WEIGHTS.bold, { fontSize: Math.max(11, size * 0.34), lineHeight: size }]}
      />
    </View>
  );
});

export function getInitials(name: string): string {
  const [first = "", ...others] = name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (first + (others.at(-1) ?? "")).toUpperCase();
}
