import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import { createStyles } from "../theme/createStyles";
import { useTheme } from "../theme/useTheme";
import { Glow } from "./Glow";
import { BackOverrideContext } from "./screenContexts";

/** The root of every screen. It applies no safe-area padding; `ScreenFrame` does. */
export function ScreenBackground({ children }: { children: ReactNode }): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const backOverrideRef = useRef<(() => void) | null>(null);

  return (
    <View style={styles.screen}>
      <Glow color={colors.glow} opacity={isDark ? 0.28 : 0.36} x={84} y={4} radius={62} />
      <Glow color={colors.glow} opacity={isDark ? 0.18 : 0.22} x={18} y={84} radius={58} />
      <BackOverrideContext value={backOverrideRef}>{children}</BackOverrideContext>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
}));
