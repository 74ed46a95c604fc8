import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Platform, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStyles } from "../theme/createStyles";
import { FontSizeLimit } from "../theme/FontSizeLimit";
import { RADIUS } from "../theme/metrics";
import { useLayout } from "../theme/useLayout";
import { ButtonRow } from "./ButtonRow";
import { Column } from "./Column";
import { DialogScrollView } from "./DialogScrollView";
import { EmptyState } from "./EmptyState";
import { IconButton } from "./IconButton";
import type { IconName } from "./icons";
import { KeyboardAvoidingView } from "./keyboardViews";
import { Overlay } from "./Overlay";
import { Row } from "./Row";
import { useSurfaceStyles } from "./surfaceStyles";
import { Text } from "./Text";
import { TransitionView } from "./TransitionView";
import { useSheetDrag } from "./useSheetDrag";

type DialogProps = {
  title: string;
  subtitle?: string;
  /** Centres the title and subtitle under this icon. */
  icon?: IconName;
  onClose: () => void;
  children?: ReactNode;
  /** Replaces the close button that a dialog without `actions` has beside its title. */
  headerAction?: ReactNode;
  /** Pinned above the actions, so that it is seen at any scroll position. */
  notice?: ReactNode;
  actions?: ReactNode;
  isWide?: boolean;
  /** When false the dialog has a fixed height, and `children` do their own scrolling. */
  isScrollable?: boolean;
};

const ENTRANCE_MS = 200;

/** A bottom sheet in a compact window and a centred dialog otherwise. Open while mounted. */
export function Dialog(props: DialogProps): ReactNode {
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <DialogContent {...props} />
    </Overlay>
  );
}

/** The part of `Dialog` inside its overlay, for a caller that must provide a context there. */
export function DialogContent({
  title,
  subtitle,
  icon,
  onClose,
  children,
  headerAction,
  notice,
  actions,
  isWide,
  isScrollable = true,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const surfaceStyles = useSurfaceStyles();
  const insets = useSafeAreaInsets();
  const { isCompact, gutter } = useLayout();
  const { dragOffset, dragHandlers } = useSheetDrag(onClose);
  const horizontalPadding = { paddingHorizontal: gutter };

  const body = (
    <>
      {icon ? (
        <EmptyState icon={icon} title={title} message={subtitle} isPlain />
      ) : (
        subtitle !== undefined && (
          <FontSizeLimit isPinned={!isScrollable}>
            <Text color="onSurfaceVariant" style={styles.subtitle}>
              {subtitle}
            </Text>
          </FontSizeLimit>
        )
      )}
      {children}
    </>
  );

  return (
    <TransitionView durationMs={ENTRANCE_MS} opacity={[0, 1]} style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.fill}>
        <TransitionView
          durationMs={ENTRANCE_MS}
          translateY={[isCompact ? 64 : 18, 0]}
          style={[styles.viewport, !isCompact && styles.centered, { paddingTop: insets.top + 20 }]}
        >
          <Animated.View
            style={[
              surfaceStyles.surface,
              styles.panel,
              isCompact
                ? [styles.sheet, { paddingBottom: insets.bottom + 16 }]
                : { maxWidth: isWide ? 820 : 540 },
              !isScrollable && styles.fixedHeight,
              { transform: [{ translateY: dragOffset }] },
            ]}
          >
            <View {...(isCompact && dragHandlers)} style={isCompact && styles.dragArea}>
              {isCompact && <View style={styles.handle} />}
              {!icon && (
                <FontSizeLimit isPinned>
                  <Row justify="space-between" style={horizontalPadding}>
                    <Text
                      variant={isCompact ? "titleLarge" : "headline"}
                      isHeading
                      numberOfLines={4}
                      maxFontSizeMultiplier={1.5}
                    >
                      {title}
                    </Text>
                    <View style={styles.headerAction}>
                      {headerAction ??
                        (!actions && (
                          <IconButton
                            icon="CloseCircle"
                            label={t("common.close")}
                            variant="plain"
                            onPress={onClose}
                          />
                        ))}
                    </View>
                  </Row>
                </FontSizeLimit>
              )}
            </View>
            {isScrollable ? (
              <DialogScrollView contentStyle={[styles.body, horizontalPadding]}>
                {body}
              </DialogScrollView>
            ) : (
              <View style={[styles.fill, styles.body, horizontalPadding]}>{body}</View>
            )}
            {Boolean(actions) && (
              <Column style={[styles.footer, horizontalPadding]}>
                <FontSizeLimit isPinned>
                  {notice}
                  <ButtonRow>{actions}</ButtonRow>
                </FontSizeLimit>
              </Column>
            )}
          </Animated.View>
        </TransitionView>
      </KeyboardAvoidingView>
    </TransitionView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, overflow: "hidden", backgroundColor: colors.scrim },
  fill: { flex: 1 },
  viewport: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  centered: { justifyContent: "center", padding: 20 },
  panel: { flexShrink: 1, width: "100%", paddingVertical: 24, borderRadius: RADIUS.sheet },
  sheet: {
    paddingTop: 8,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  fixedHeight: { height: 660 },
  // A browser would otherwise take the drag for a scroll or a text selection.
  dragArea: {
    flexShrink: 0,
    ...(Platform.OS === "web" && { touchAction: "none", userSelect: "none" }),
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginBottom: 14,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  headerAction: { marginVertical: -10, marginRight: -10 },
  subtitle: { flexShrink: 0, marginTop: -10 },
  body: { gap: 16, paddingTop: 14, paddingBottom: 4 },
  footer: { paddingTop: 14 },
}));
