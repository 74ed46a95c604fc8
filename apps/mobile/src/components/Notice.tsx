import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { RADIUS, TOUCH_TARGET } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { Decoration } from "./Decoration";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Row } from "./Row";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";
import { getToneColors, type Tone } from "./tones";

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  isSolid?: boolean;
  /** Badges or buttons, beside the text where they fit and under it otherwise. */
  children?: ReactNode;
};

export function Notice({
  message,
  title,
  tone = "info",
  icon,
  action,
  isSolid,
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = getToneColors(tone, isSolid);
  const isError = tone === "error";

  return (
    <Row
      role={isError ? "alert" : "status"}
      justify="flex-end"
      isWrapping
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Row gap={12} style={styles.content}>
        <Decoration>
          <Icon name={icon ?? (isError ? "Danger" : "InfoCircle")} color={foreground} isBold />
        </Decoration>
        <Text color={foreground} style={styles.message}>
          {title !== undefined && (
            <>
              <Text weight="bold">{title}</Text>
              {/[.?!]$/.test(title) ? " " : "\n"}
            </>
          )}
          <Text>{message}</Text>
        </Text>
      </Row>
      {children}
      {action && (
        <ScalePressable onPress={() => action.onPress()} style={styles.action}>
          <Text weight="bold" color={foreground}>
            {action.label}
          </Text>
          <Icon name="ArrowRight2" size={16} color={foreground} />
        </ScalePressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 16, paddingVertical: 12, borderRadius: RADIUS.control },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 200, minHeight: 24 },
  message: { fontSize: 14, lineHeight: 20 },
  action: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    marginVertical: -10,
    paddingLeft: 4,
  },
});
