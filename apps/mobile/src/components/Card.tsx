import type { ReactNode } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { RADIUS } from "../theme/metrics";
import { useLayout } from "../theme/useLayout";
import { Column } from "./Column";
import { Row } from "./Row";
import { useSurfaceStyles } from "./surfaceStyles";
import { Text } from "./Text";

type CardProps = ViewProps & {
  variant?: "surface" | "inset" | "outlined";
  padding?: number;
  gap?: number;
  title?: string;
  subtitle?: string;
  action?: ReactNode;
};

export function Card({
  variant = "surface",
  padding,
  title,
  subtitle,
  action,
  style,
  children,
  ...columnProps
}: CardProps): ReactNode {
  const surfaceStyles = useSurfaceStyles();
  const { isCompact, isNarrow, hasLargeText } = useLayout();
  const isSurface = variant === "surface";

  return (
    <Column
      {...columnProps}
      style={[
        surfaceStyles[variant],
        {
          padding: padding ?? (isNarrow ? 11 : isSurface && !isCompact ? 20 : 15),
          borderRadius: isSurface ? RADIUS.card : RADIUS.control,
        },
        style,
      ]}
    >
      {title !== undefined && (
        <Row isWrapping>
          <Column gap={2} style={[styles.heading, hasLargeText && styles.wideHeading]}>
            <Text variant={isSurface ? "titleLarge" : "titleMedium"} isHeading>
              {title}
            </Text>
            {subtitle !== undefined && <Text variant="label">{subtitle}</Text>}
          </Column>
          {action}
        </Row>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  wideHeading: { flexBasis: 240 },
});
