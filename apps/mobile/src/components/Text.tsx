import { createContext, use, type ReactNode } from "react";
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";
import { scaleTextStyle } from "../theme/browserFontScale";
import type { ColorName } from "../theme/colors";
import { MaxFontSizeContext } from "../theme/FontSizeLimit";
import { MAX_FONT_SCALE } from "../theme/metrics";
import { FONT_WEIGHTS, TEXT_VARIANTS } from "../theme/typography";
import { useTheme } from "../theme/useTheme";

type TextVariant = keyof typeof TEXT_VARIANTS;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  align?: TextStyle["textAlign"];
  isHeading?: boolean;
};

/** Large styles grow less than body text, as the platforms' own do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  headline: 1.5,
  titleLarge: 1.7,
};

/** A nested `Text` inherits every style that it does not set. */
const IsNestedContext = createContext(false);

export function Text({
  variant,
  color,
  weight,
  align,
  isHeading,
  style,
  children,
  allowFontScaling,
  maxFontSizeMultiplier,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const isNested = use(IsNestedContext);
  const appliedVariant = variant ?? (isNested ? undefined : "body");
  const appliedColor = color ?? (isNested ? undefined : getDefaultColor(variant));
  const maxFontSize = use(MaxFontSizeContext);
  const scalingProps = {
    allowFontScaling,
    maxFontSizeMultiplier:
      appliedVariant &&
      Math.min(maxFontSizeMultiplier ?? Infinity, getMaxFontScale(appliedVariant, maxFontSize)),
  };

  return (
    <NativeText
      role={isHeading ? "heading" : undefined}
      {...scalingProps}
      {...textProps}
      style={scaleTextStyle(
        [
          appliedVariant && styles[appliedVariant],
          weight && styles[weight],
          appliedColor && { color: colors[appliedColor] },
          align && { textAlign: align },
          styles.shrinkable,
          style,
        ],
        scalingProps,
      )}
    >
      {typeof children === "string" && !textProps.selectable ? (
        preventTagBreaks(children)
      ) : (
        <IsNestedContext value>{children}</IsNestedContext>
      )}
    </NativeText>
  );
}

function getMaxFontScale(variant: TextVariant, maxFontSize: number): number {
  const fittingScale = Math.max(1, maxFontSize / TEXT_VARIANTS[variant].fontSize);
  return Math.min(MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE, fittingScale);
}

function getDefaultColor(variant: TextVariant | undefined): ColorName {
  return variant === "label" || variant === "caption" ? "onSurfaceVariant" : "onSurface";
}

const EQUIPMENT_TAG = /\b((?:\d{1,2}[″"]-)?(?:[A-Z]{1,5}-){1,2}\d{1,5}[A-Z]{0,2})\b/g;
const WORD_JOINER = "\u2060";

/** Keeps a tag such as P-101B or 4″-HC-1012 on one line.  */
function preventTagBreaks(text: string): ReactNode {
  if (!text.includes("-")) return text;
  if (Platform.OS !== "web") {
    return text.replace(EQUIPMENT_TAG, (tag) => tag.replaceAll("-", `-${WORD_JOINER}`));
  }
  return text.split(EQUIPMENT_TAG).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <span key={index} style={{ whiteSpace: "nowrap" }}>
        {part}
      </span>
    ),
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  ...FONT_WEIGHTS,
  shrinkable: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
});
