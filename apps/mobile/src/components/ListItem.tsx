import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { createStyles } from "../theme/createStyles";
import { LARGE_TOUCH_TARGET, RADIUS } from "../theme/metrics";
import { useLayout } from "../theme/useLayout";
import { Icon } from "./Icon";
import { ScalePressable } from "./ScalePressable";
import { useSurfaceStyles } from "./surfaceStyles";
import { Text } from "./Text";

type ListItemProps = {
  title?: string;
  subtitle?: string | null;
  /** A decoration, which a narrow layout omits. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Further rows under the title. */
  children?: ReactNode;
  /** Makes the whole item one button, which must then contain no other control. */
  onPress?: () => void;
  isSelected?: boolean;
  variant?: "card" | "plain" | "inset";
  hasChevron?: boolean;
  titleLines?: number;
  accessibilityLabel?: string;
};

const MIN_TEXT_WIDTH = 120;
const MAX_RESERVED_TEXT_WIDTH = 230;

// ARIA does not allow `aria-selected` on a button, and native platforms have no `aria-current`.
const SELECTED_PROPS = Platform.OS === "web" ? { "aria-current": true } : { "aria-selected": true };

export function ListItem({
  title,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
  isSelected,
  variant = "card",
  hasChevron,
  titleLines,
  accessibilityLabel,
}: ListItemProps): ReactNode {
  const styles = useStyles();
  const surfaceStyles = useSurfaceStyles();
  const { fontScale, isNarrow } = useLayout();
  const minWidth = Math.min(MIN_TEXT_WIDTH * fontScale, MAX_RESERVED_TEXT_WIDTH);
  const style = [
    styles.item,
    variant === "inset" && styles.tile,
    variant !== "plain" && [styles.filled, surfaceStyles[variant === "card" ? "surface" : "inset"]],
  ];
  const content = (
    <>
      {isSelected && <View style={styles.selection} />}
      {!isNarrow && leading}
      <View style={styles.body}>
        <View
          style={[
            styles.texts,
            Boolean(children) && styles.spaciousTexts,
            Boolean(trailing) && { minWidth },
          ]}
        >
          {title !== undefined && (
            <Text weight="bold" numberOfLines={titleLines}>
              {title}
            </Text>
          )}
          {Boolean(subtitle) && <Text variant="label">{subtitle}</Text>}
          {children}
        </View>
        {trailing}
      </View>
      {hasChevron && !isNarrow && <Icon name="ArrowRight2" size={16} color="onSurfaceVariant" />}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <ScalePressable
      aria-label={accessibilityLabel}
      {...(isSelected && SELECTED_PROPS)}
      onPress={() => onPress()}
      pressedScale={0.99}
      style={style}
    >
      {content}
    </ScalePressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: LARGE_TOUCH_TARGET,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  tile: { flexGrow: 1 },
  filled: { paddingHorizontal: 15, paddingVertical: 13 },
  // `trailing` moves under the texts when both do not fit side by side.
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    rowGap: 6,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: "52%", gap: 1 },
  spaciousTexts: { gap: 6 },
  selection: {
    position: "absolute",
    inset: -1,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.secondary,
    pointerEvents: "none",
  },
}));
