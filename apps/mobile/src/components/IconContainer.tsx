import { memo, type ReactNode } from "react";
import { useTheme } from "../theme/useTheme";
import { Column } from "./Column";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { getToneColors, type Tone } from "./tones";

type IconContainerProps = { icon: IconName; tone?: Tone; size?: number; isSolid?: boolean };

export const IconContainer = memo(function IconContainer({
  icon,
  tone = "brand",
  size = 40,
  isSolid,
}: IconContainerProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = getToneColors(tone, isSolid);
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: colors[background],
      }}
    >
      <Icon
        name={icon}
        size={Math.min(size / 2, 28)}
        color={foreground}
        isBold={size < 64 || isSolid}
      />
    </Column>
  );
});
