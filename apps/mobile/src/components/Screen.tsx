import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column } from "./Column";
import { PinnedArea } from "./PinnedArea";
import { ScreenFrame } from "./ScreenFrame";
import { ScreenHeader } from "./ScreenHeader";
import { ScrollArea } from "./ScrollArea";
import { useGoBack } from "./useGoBack";

type ScreenProps = {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** Pinned under the header. */
  banners?: ReactNode;
  children: ReactNode;
  isScrollable?: boolean;
  maxWidth?: number;
};

/** A stack screen with a header and a Back button. */
export function Screen({
  title,
  subtitle,
  actions,
  banners,
  children,
  isScrollable,
  maxWidth,
}: ScreenProps): ReactNode {
  const goBack = useGoBack();
  return (
    <ScreenFrame>
      <PinnedArea>
        <ScreenHeader title={title} subtitle={subtitle} actions={actions} onBack={goBack} />
        {banners}
      </PinnedArea>
      {isScrollable ? (
        <ScrollArea maxWidth={maxWidth}>{children}</ScrollArea>
      ) : (
        <Column style={[styles.content, { maxWidth }]}>{children}</Column>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, alignSelf: "center", width: "100%" } });
