import { createStyles } from "../theme/createStyles";

/** The fills that cards, rows and controls share. A dark surface needs a border to show its edge. */
export const useSurfaceStyles = createStyles(({ colors, isDark }) => ({
  surface: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: isDark ? colors.outlineVariant : colors.surface,
  },
  inset: {
    backgroundColor: colors.surfaceVariant,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outlineVariant },
}));
