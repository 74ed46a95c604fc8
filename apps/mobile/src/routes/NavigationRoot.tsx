import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OverlayHost } from "../components/OverlayHost";
import { useTheme } from "../theme/useTheme";
import { createLinkingOptions } from "./linking";

type NavigationRootProps = { onReady?: () => void; children: ReactNode };

/** Overlays are hosted inside the container, so that a dialog can navigate. */
export function NavigationRoot({ onReady, children }: NavigationRootProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [linking] = useState(createLinkingOptions);
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t("common.appName") }}
      onReady={onReady}
    >
      <OverlayHost>{children}</OverlayHost>
    </NavigationContainer>
  );
}
