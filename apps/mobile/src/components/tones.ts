import type { ColorName } from "../theme/colors";

export type Tone = "neutral" | "info" | "error" | "success" | "brand" | "strong";

type ToneColors = { background: ColorName; foreground: ColorName };

const TINTED_COLORS: Record<Tone, ToneColors> = {
  neutral: { background: "surfaceVariant", foreground: "onSurfaceVariant" },
  info: { background: "infoContainer", foreground: "info" },
  error: { background: "errorContainer", foreground: "error" },
  success: { background: "successContainer", foreground: "success" },
  brand: { background: "primaryContainer", foreground: "onPrimaryContainer" },
  strong: { background: "secondary", foreground: "onSecondary" },
};

const SOLID_COLORS: Record<Tone, ToneColors> = {
  ...TINTED_COLORS,
  info: { background: "info", foreground: "surface" },
  error: { background: "error", foreground: "surface" },
  success: { background: "success", foreground: "surface" },
  brand: { background: "primary", foreground: "onPrimary" },
};

export function getToneColors(tone: Tone, isSolid = false): ToneColors {
  return (isSolid ? SOLID_COLORS : TINTED_COLORS)[tone];
}
