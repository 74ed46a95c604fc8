import type { ViewStyle } from "react-native";
import type { ColorName } from "../theme/colors";
import { createStyles } from "../theme/createStyles";

const FOREGROUND_COLORS = {
  primary: "onPrimary",
  secondary: "onSecondary",
  outlined: "onSurface",
  tonal: "onSurface",
  surface: "onSurface",
  text: "onPrimaryContainer",
  plain: "onSurfaceVariant",
  danger: "surface",
} as const satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof FOREGROUND_COLORS;

export const DISABLED_STYLE: ViewStyle = { opacity: 0.45 };

export function useButtonColors(variant: ButtonVariant): {
  containerStyle: ViewStyle;
  foreground: ColorName;
} {
  return { containerStyle: useStyles()[variant], foreground: FOREGROUND_COLORS[variant] };
}

const useStyles = createStyles(({ colors, isDark }) => ({
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.secondary },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  tonal: { backgroundColor: colors.surfaceVariant },
  surface: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: isDark ? colors.outlineVariant : colors.surface,
  },
  text: {},
  plain: {},
  danger: { backgroundColor: colors.error },
}));
