import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { createStyles } from "../theme/createStyles";
import { RADIUS } from "../theme/metrics";
import { useTheme } from "../theme/useTheme";
import { Glow } from "./Glow";

export function HeroCard({ style, children, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      <Glow color={colors.brand} opacity={0.53} x={96} y={0} radius={50} isCircular />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: 20,
    borderRadius: RADIUS.card,
    overflow: "hidden",
    backgroundColor: colors.navigation,
  },
}));
