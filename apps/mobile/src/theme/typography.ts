import { Platform, type TextStyle } from "react-native";
import { BROWSER_FONT_SCALE } from "./browserFontScale";

// Native platforms fall back to the system font by themselves; a browser would choose a serif.
const FALLBACK_FONTS = Platform.OS === "web" ? ", system-ui, sans-serif" : "";

export const FONT_WEIGHTS = {
  medium: { fontFamily: `Inter_500Medium${FALLBACK_FONTS}` },
  semibold: { fontFamily: `Inter_600SemiBold${FALLBACK_FONTS}` },
  bold: { fontFamily: `Inter_700Bold${FALLBACK_FONTS}` },
  extrabold: { fontFamily: `Inter_800ExtraBold${FALLBACK_FONTS}` },
} satisfies Record<string, TextStyle>;

export const TEXT_VARIANTS = {
  display: { ...FONT_WEIGHTS.extrabold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  headline: { ...FONT_WEIGHTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  titleLarge: { ...FONT_WEIGHTS.bold, fontSize: 20, lineHeight: 27, letterSpacing: -0.3 },
  titleMedium: { ...FONT_WEIGHTS.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { ...FONT_WEIGHTS.medium, fontSize: 15, lineHeight: 21 },
  label: { ...FONT_WEIGHTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { ...FONT_WEIGHTS.medium, fontSize: 12, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

/** Mobile Safari zooms into an input whose font size is below 16. */
export const INPUT_TEXT = {
  ...FONT_WEIGHTS.medium,
  fontSize: 16 * BROWSER_FONT_SCALE,
} satisfies TextStyle;
