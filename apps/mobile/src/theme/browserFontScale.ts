import { Platform, StyleSheet, type StyleProp, type TextProps, type TextStyle } from "react-native";
import { MAX_FONT_SCALE } from "./metrics";

const DEFAULT_ROOT_FONT_SIZE = 16;

/**
 * The browser's font size setting as a factor from 1 to 2. It is 1 on iOS and Android, which scale
 * text themselves; a browser applies its setting to no size given in pixels.
 */
export const BROWSER_FONT_SCALE = Platform.OS === "web" ? readRootFontScale() : 1;

function readRootFontScale(): number {
  const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  return Math.min(Math.max(rootFontSize / DEFAULT_ROOT_FONT_SIZE, 1), MAX_FONT_SCALE);
}

/** Applies `BROWSER_FONT_SCALE` to `style` as a native `Text` with these props applies its own. */
export function scaleTextStyle(
  style: StyleProp<TextStyle>,
  {
    allowFontScaling = true,
    maxFontSizeMultiplier,
  }: Pick<TextProps, "allowFontScaling" | "maxFontSizeMultiplier">,
): StyleProp<TextStyle> {
  if (BROWSER_FONT_SCALE === 1 || !allowFontScaling) return style;
  const scale = Math.min(BROWSER_FONT_SCALE, maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    fontSize !== undefined && { fontSize: fontSize * scale },
    lineHeight !== undefined && { lineHeight: lineHeight * scale },
  ];
}
