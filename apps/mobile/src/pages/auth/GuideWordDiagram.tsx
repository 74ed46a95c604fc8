import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Circle, G, Path, Rect, Text } from "react-native-svg";
import { FONT_WEIGHTS } from "../../theme/typography";
import { useTheme } from "../../theme/useTheme";

const PILL_HEIGHT = 42;

const GUIDE_WORDS = [
  { key: "no", x: 48, y: 96, width: 80 },
  { key: "more", x: 246, y: 96, width: 92 },
  { key: "less", x: 397, y: 96, width: 86 },
  { key: "asWellAs", x: 361, y: 206, width: 126 },
  { key: "partOf", x: 119, y: 206, width: 106 },
  { key: "reverse", x: 132, y: 316, width: 116 },
  { key: "otherThan", x: 375, y: 316, width: 130 },
] as const;

// The pipe starts and ends outside the view box, so it reaches the edges of a panel of any width.
const PIPE_PATH =
  "M-900 96H175M205 96H490a40 40 0 0 1 40 40v30a40 40 0 0 1-40 40H323M277 206H90a40 40 0 0 0-40 40v30a40 40 0 0 0 40 40H295M325 316H1500";
const CONTROL_VALVE_PATH = "M175 86v20l30-20v20zM190 96V70M175 70a15 13 0 0 1 30 0z";
const GATE_VALVE_PATH = "M295 306v20l30-20v20z";
const PUMP_PATH = "M287 206l22-12v24zM286 225l-8 13h44l-8-13";
const SIGNAL_PATH = "M190 57V30H342M368 56V96";

/** The seven HAZOP guide words, strung along a line of a piping and instrumentation drawing. */
export function GuideWordDiagram(): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const lineColor = isDark ? colors.onPrimaryContainer : colors.glow;

  return (
    <Svg width="100%" height="100%" viewBox="0 0 580 342">
      <G fill="none" stroke={lineColor} strokeWidth={2.5} strokeLinejoin="round">
        <Path d={PIPE_PATH + CONTROL_VALVE_PATH + GATE_VALVE_PATH + PUMP_PATH} />
        <Circle cx={300} cy={206} r={23} />
        <Circle cx={368} cy={30} r={26} strokeWidth={1.5} />
        <Path d="M342 30h52" strokeWidth={1} />
        <Path d={SIGNAL_PATH} strokeWidth={1.5} strokeDasharray="4 5" />
      </G>
      <G {...FONT_WEIGHTS.semibold} textAnchor="middle" fill={colors.onNavigation}>
        <Text x={368} y={24} fontSize={12}>
          FIC
        </Text>
        <Text x={368} y={45} fontSize={12}>
          112
        </Text>
        {GUIDE_WORDS.map(({ key, x, y, width }) => {
          const isHighlighted = key === "reverse";
          return (
            <G key={key}>
              <Rect
                x={x}
                y={y - PILL_HEIGHT / 2}
                width={width}
                height={PILL_HEIGHT}
                rx={PILL_HEIGHT / 2}
                fill={isHighlighted ? colors.onNavigation : colors.navigationIndicator}
                stroke={colors.onNavigation}
                strokeOpacity={0.3}
              />
              <Text
                x={x + width / 2}
                y={y + 5.5}
                fontSize={16}
                fill={isHighlighted ? colors.navigation : colors.onNavigation}
              >
                {t(`auth.guideWords.${key}`)}
              </Text>
            </G>
          );
        })}
      </G>
    </Svg>
  );
}
