import { BlurView } from "expo-blur";
import { memo, type ReactNode, type RefObject } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { playSelectionHaptic } from "../components/haptics";
import { Icon } from "../components/Icon";
import type { IconName } from "../components/icons";
import { ScalePressable } from "../components/ScalePressable";
import { Text } from "../components/Text";
import { TransitionView } from "../components/TransitionView";
import { createStyles } from "../theme/createStyles";
import { RADIUS, TAB_BAR_HEIGHT, TAB_BAR_MARGIN, TOUCH_TARGET } from "../theme/metrics";
import { useLayout } from "../theme/useLayout";

export type TabItem<Name extends string> = {
  name: Name;
  label: string;
  /** Replaces `label` in a window too narrow for it. */
  shortLabel?: string;
  icon: IconName;
  count?: number;
};

export type FloatingTabBarProps<Name extends string> = {
  tabs: readonly TabItem<Name>[];
  activeName: Name;
  onSelect: (name: Name, isActive: boolean) => void;
  /** A floating button beside the bar. */
  action?: ReactNode;
};

const MIN_WIDTH_FOR_FULL_LABELS = 375;
const MAX_DISPLAYED_COUNT = 99;

export function FloatingTabBar<Name extends string>({
  tabs,
  activeName,
  onSelect,
  action,
  blurTarget,
}: FloatingTabBarProps<Name> & { blurTarget: RefObject<View | null> }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();

  return (
    <View style={[styles.container, { bottom: insets.bottom + TAB_BAR_MARGIN }]}>
      <View style={[styles.bar, isCompact && styles.stretched]}>
        <View style={styles.backdrop}>
          <BlurView
            blurTarget={blurTarget}
            blurMethod="dimezisBlurViewSdk31Plus"
            intensity={58}
            tint="dark"
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.tint} />
        </View>
        <View role="tablist" style={styles.tabs}>
          {tabs.map((tab) => (
            <MemoizedTabButton
              key={tab.name}
              {...tab}
              isActive={tab.name === activeName}
              onSelect={onSelect}
            />
          ))}
        </View>
      </View>
      {action}
    </View>
  );
}

type TabButtonProps<Name extends string> = TabItem<Name> &
  Pick<FloatingTabBarProps<Name>, "onSelect"> & { isActive: boolean };

// `memo` drops the type parameter.
const MemoizedTabButton = memo(TabButton) as typeof TabButton;

function TabButton<Name extends string>({
  name,
  label,
  shortLabel = label,
  icon,
  count = 0,
  isActive,
  onSelect,
}: TabButtonProps<Name>): ReactNode {
  const styles = useStyles();
  const { sizeClass, isExpanded, width } = useLayout();
  const color = isActive ? "onNavigation" : "onNavigationVariant";
  const visibleLabel = width < MIN_WIDTH_FOR_FULL_LABELS ? shortLabel : label;
  const countText = count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
  const nameParts = [label, visibleLabel !== label && visibleLabel, count > 0 && countText];

  return (
    <ScalePressable
      role="tab"
      aria-label={nameParts.filter(Boolean).join(", ")}
      // As in the system tab bar, labels keep their size, and a long press enlarges one.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      aria-selected={isActive}
      onPress={() => {
        playSelectionHaptic();
        onSelect(name, isActive);
      }}
      style={[styles.tab, styles[`${sizeClass}Tab`]]}
    >
      <TransitionView
        isActive={isActive}
        durationMs={180}
        opacity={[0, 1]}
        style={styles.indicator}
      />
      <Icon name={icon} size={22} color={color} isBold={isActive} />
      <Text
        color={color}
        weight={isActive ? "semibold" : "medium"}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles[`${sizeClass}Label`]}
      >
        {visibleLabel}
      </Text>
      {count > 0 && (
        <View style={[styles.badge, !isExpanded && styles.cornerBadge]}>
          <Text
            variant="caption"
            weight="bold"
            color="navigation"
            allowFontScaling={false}
            style={!isExpanded && styles.compactLabel}
          >
            {countText}
          </Text>
        </View>
      )}
    </ScalePressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: "absolute",
    left: 12,
    right: 12,
    flexDirection: "row",
    justifyContent: "center",
    gap: 10,
    pointerEvents: "box-none",
  },
  bar: {
    flexShrink: 1,
    height: TAB_BAR_HEIGHT,
    borderRadius: RADIUS.full,
    boxShadow: "0 10px 24px rgba(0, 0, 0, 0.22)",
  },
  stretched: { flexGrow: 1 },
  backdrop: { position: "absolute", inset: 0, overflow: "hidden", borderRadius: RADIUS.full },
  tint: { flex: 1, opacity: 0.94, backgroundColor: colors.navigation },
  tabs: { flexDirection: "row", height: "100%", padding: 6 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    minWidth: TOUCH_TARGET,
    borderRadius: RADIUS.full,
  },
  compactTab: { gap: 1, paddingHorizontal: 2 },
  mediumTab: { gap: 1, paddingHorizontal: 22 },
  expandedTab: { flexDirection: "row", gap: 8, paddingHorizontal: 18 },
  compactLabel: { fontSize: 11, lineHeight: 14, letterSpacing: -0.2 },
  mediumLabel: { fontSize: 12, lineHeight: 16 },
  expandedLabel: { fontSize: 15 },
  indicator: {
    position: "absolute",
    inset: 0,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: `${colors.onNavigation}4D`,
    backgroundColor: colors.navigationIndicator,
  },
  badge: {
    minWidth: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.onNavigation,
  },
  cornerBadge: {
    position: "absolute",
    top: 1,
    left: "50%",
    minWidth: 17,
    height: 17,
    marginLeft: 5,
    paddingHorizontal: 4,
  },
}));
