import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, type ReactNode } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";
import { configureFonts, DefaultTheme, PaperProvider, type MD3Theme } from "react-native-paper";
import { FontSizeLimit } from "./FontSizeLimit";
import { FONT_WEIGHTS } from "./typography";
import { DARK_THEME, LIGHT_THEME, ThemeContext, type Theme } from "./useTheme";

type ThemeProviderProps = { appearance: "light" | "dark" | "system"; children: ReactNode };

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;
  const theme = scheme === "dark" ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  // The platform draws keyboards, pickers and scrollbars, so it must know the choice too.
  useEffect(() => {
    if (Platform.OS === "web") {
      document.documentElement.style.colorScheme = theme.isDark ? "dark" : "light";
    } else {
      Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
    }
    void setBackgroundColorAsync(theme.colors.background);
  }, [appearance, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? "light" : "dark"} />
      <FontSizeLimit>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </FontSizeLimit>
    </ThemeContext>
  );
}

/** Paper's Babel plugin has no mapping for `MD3DarkTheme`, so importing it bundles every component. */
function createPaperTheme({ colors, isDark }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, ...colors },
    // Each Inter weight is its own family; another `fontWeight` would be synthesised on top.
    fonts: configureFonts({
      config: { ...FONT_WEIGHTS.medium, fontWeight: "normal", letterSpacing: 0 },
    }),
  };
}
