import { useRef, useState, type ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { createStyles } from "../theme/createStyles";
import { RADIUS, TOUCH_TARGET } from "../theme/metrics";
import { useLayout } from "../theme/useLayout";
import type { ButtonVariant } from "./buttonColors";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import type { IconName } from "./icons";
import { Overlay } from "./Overlay";
import { ScalePressable } from "./ScalePressable";
import { Text } from "./Text";

type MenuItem = { label: string; icon: IconName; onPress: () => void; isDestructive?: boolean };

type ActionMenuProps = {
  label: string;
  items: readonly (MenuItem | false | null | undefined)[];
  icon?: IconName;
  variant?: ButtonVariant;
};

const MENU_WIDTH = 280;
const MENU_MARGIN = 8;

export function ActionMenu({
  label,
  items,
  icon = "More",
  variant = "tonal",
}: ActionMenuProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useLayout();
  const anchorRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [anchor, setAnchor] = useState<{ x: number; y: number } | null>(null);
  const availableItems = items.filter((item) => !!item);
  if (availableItems.length === 0) return null;

  function openMenu(): void {
    anchorRef.current?.measureInWindow((x, y) => setAnchor({ x, y }));
    setIsOpen(true);
  }

  function closeMenu(): void {
    setIsOpen(false);
    setAnchor(null);
  }

  /** Right-aligns the menu with its button, on the side of it that has more room. */
  function getMenuPosition(): ViewStyle {
    if (!anchor) return { opacity: 0 };
    const right = Math.min(anchor.x + TOUCH_TARGET, width - MENU_MARGIN);
    const left = Math.max(MENU_MARGIN, right - MENU_WIDTH);
    const isBelow = anchor.y < height / 2;
    const offset =
      (isBelow ? anchor.y + TOUCH_TARGET : Math.max(0, height - anchor.y)) + MENU_MARGIN;
    return {
      left,
      [isBelow ? "top" : "bottom"]: offset,
      maxHeight: height - offset - TOUCH_TARGET,
    };
  }

  return (
    <View ref={anchorRef} collapsable={false}>
      <IconButton icon={icon} label={label} variant={variant} onPress={openMenu} />
      {isOpen && (
        <Overlay label={label} onClose={closeMenu}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={closeMenu}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.menu, getMenuPosition()]}>
            <ScrollView role="menu" alwaysBounceVertical={false}>
              {availableItems.map((item) => (
                <ScalePressable
                  key={item.label}
                  role="menuitem"
                  onPress={() => {
                    closeMenu();
                    item.onPress();
                  }}
                  style={styles.item}
                >
                  <Icon name={item.icon} color={item.isDestructive ? "error" : "onSurface"} />
                  <Text weight="semibold" color={item.isDestructive ? "error" : "onSurface"}>
                    {item.label}
                  </Text>
                </ScalePressable>
              ))}
            </ScrollView>
          </View>
        </Overlay>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  menu: {
    position: "absolute",
    width: MENU_WIDTH,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: "0 10px 24px rgba(0, 0, 0, 0.22)",
  },
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: 18,
    paddingVertical: 6,
  },
}));
