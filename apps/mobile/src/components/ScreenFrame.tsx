import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayout } from "../theme/useLayout";
import { Column } from "./Column";
import { ScreenBackground } from "./ScreenBackground";

/** The background, safe areas and gutter around a header and the content under it. */
export function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const { gutter, isCompact } = useLayout();
  const spacing = isCompact ? 12 : 16;

  return (
    <ScreenBackground>
      <Column
        flex={1}
        gap={spacing}
        style={{
          paddingTop: insets.top + spacing,
          paddingLeft: insets.left + gutter,
          paddingRight: insets.right + gutter,
        }}
      >
        {children}
      </Column>
    </ScreenBackground>
  );
}
