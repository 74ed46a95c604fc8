import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { createStyles } from "../theme/createStyles";
import { FontSizeLimit } from "../theme/FontSizeLimit";
import { RADIUS } from "../theme/metrics";
import { Column } from "./Column";
import { IconContainer } from "./IconContainer";
import { Row } from "./Row";
import { Text } from "./Text";
import type { ToastContent } from "./toast";

const DEFAULT_ICONS = {
  info: "InfoCircle",
  success: "TickCircle",
  error: "CloseCircle",
  neutral: "TickCircle",
} as const;

const TOAST_CONFIG: ToastConfig = {
  // The library only moves a hidden toast off screen, where a screen reader would still find it.
  themed: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 10} swipeable={false} />;
}

function ToastCard({ title, message, tone = "neutral", icon }: ToastContent): ReactNode {
  const styles = useStyles();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
  }, [title, message]);

  return (
    <Row role="alert" gap={12} style={styles.toast}>
      <IconContainer icon={icon ?? DEFAULT_ICONS[tone]} tone={tone} />
      <Column gap={0} flex={1}>
        <FontSizeLimit isPinned>
          <Text weight="bold">{title}</Text>
          {message !== undefined && <Text variant="label">{message}</Text>}
        </FontSizeLimit>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    width: "92%",
    maxWidth: 420,
    padding: 12,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: "0 10px 24px rgba(0, 0, 0, 0.16)",
    // The header stays usable under a toast.
    pointerEvents: "none",
  },
}));
