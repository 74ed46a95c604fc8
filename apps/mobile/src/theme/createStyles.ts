import { StyleSheet } from "react-native";
import { DARK_THEME, LIGHT_THEME, useTheme, type Theme } from "./useTheme";

/** Returns a hook for the current theme's styles. `buildStyles` runs once for each theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  let lightStyles: Styles | undefined;
  let darkStyles: Styles | undefined;

  return function useStyles(): Styles {
    return useTheme().isDark
      ? (darkStyles ??= StyleSheet.create(buildStyles(DARK_THEME)))
      : (lightStyles ??= StyleSheet.create(buildStyles(LIGHT_THEME)));
  };
}
