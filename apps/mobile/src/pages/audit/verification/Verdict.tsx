import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "../../../components/Column";
import { Icon } from "../../../components/Icon";
import { ProgressRing } from "../../../components/ProgressRing";
import { Text } from "../../../components/Text";
import { useLayout } from "../../../theme/useLayout";

const APPEARANCE_BY_STATE = {
  unchecked: { icon: "ShieldSearch", color: "onSurfaceVariant", progress: 0 },
  running: { icon: "ShieldSearch", color: "info", progress: 0 },
  unconfirmed: { icon: "Key", color: "onSurfaceVariant", progress: 1 },
  verified: { icon: "ShieldTick", color: "success", progress: 1 },
  failed: { icon: "ShieldCross", color: "error", progress: 1 },
} as const;

export type VerdictProps = {
  state: keyof typeof APPEARANCE_BY_STATE;
  title: string;
  message: string;
  progress?: number;
};

export function Verdict({ state, title, message, progress }: VerdictProps): ReactNode {
  const { isExpanded, isNarrow } = useLayout();
  const isStacked = isExpanded || isNarrow;
  const { icon, color, progress: defaultProgress } = APPEARANCE_BY_STATE[state];
  const align = isStacked ? "center" : undefined;

  return (
    <View style={[styles.verdict, !isStacked && styles.inline]}>
      <ProgressRing
        progress={progress ?? defaultProgress}
        size={isExpanded ? 132 : 76}
        color={color}
        accessibilityLabel={title}
      >
        <Icon name={icon} size={isExpanded ? 40 : 26} color={color} isBold />
      </ProgressRing>
      <Column role="status" gap={isExpanded ? 6 : 2} flex={isStacked ? undefined : 1}>
        <Text
          variant={isExpanded ? "headline" : "titleLarge"}
          color={state === "failed" ? "error" : undefined}
          align={align}
          isHeading
        >
          {title}
        </Text>
        <Text variant={isExpanded ? "body" : "label"} color="onSurfaceVariant" align={align}>
          {message}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: "center", gap: 12 },
  inline: { flexDirection: "row" },
});
