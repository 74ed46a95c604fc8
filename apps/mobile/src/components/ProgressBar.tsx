import type { ReactNode } from "react";
import { View } from "react-native";
import { ProgressBar as PaperProgressBar } from "react-native-paper";
import { createStyles } from "../theme/createStyles";
import { useTheme } from "../theme/useTheme";

type ProgressBarProps = {
  /** From 0 to 1. The bar is indeterminate without it. */
  progress?: number;
  accessibilityLabel: string;
};

export function ProgressBar({ progress, accessibilityLabel }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progress === undefined ? undefined : Math.round(progress * 100)}
    >
      <View aria-hidden style={styles.track}>
        <PaperProgressBar
          progress={progress}
          indeterminate={progress === undefined}
          color={colors.info}
          style={styles.track}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.outlineVariant },
}));
