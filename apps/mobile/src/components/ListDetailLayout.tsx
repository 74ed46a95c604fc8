import { use, useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_SINGLE_PANE_WIDTH, PANE_GAP } from "../theme/metrics";
import { useLayout } from "../theme/useLayout";
import { Layer } from "./Layer";
import { OverlayStackContext } from "./OverlayHost";
import { BackOverrideContext, IsScreenVisibleContext } from "./screenContexts";
import { useBottomInset } from "./useBottomInset";
import { useHardwareBack } from "./useHardwareBack";

type ListDetailLayoutProps = {
  list: ReactNode;
  detail: ReactNode;
  /** Whether the detail replaces the list in a window too narrow for both. */
  isDetailOpen: boolean;
  onCloseDetail: () => void;
  /** Fills the detail pane of an expanded window when there is no `detail`. */
  placeholder?: ReactNode;
};

/** Both panes keep their position in the tree at every width, so rotation loses no state. */
export function ListDetailLayout({
  list,
  detail,
  isDetailOpen,
  onCloseDetail,
  placeholder,
}: ListDetailLayoutProps): ReactNode {
  const { isExpanded, listPaneWidth } = useLayout();
  const paddingBottom = useBottomInset();
  const isListCovered = !isExpanded && isDetailOpen && Boolean(detail);

  return (
    <View style={[styles.layout, !isExpanded && styles.singlePane]}>
      <View style={isExpanded ? { width: listPaneWidth } : styles.fill}>
        <Layer isHidden={isListCovered}>{list}</Layer>
      </View>
      {(isExpanded || isListCovered) && (
        <View style={[isExpanded ? styles.fill : StyleSheet.absoluteFill, { paddingBottom }]}>
          {detail || placeholder}
        </View>
      )}
      {isListCovered && <BackInterceptor onBack={onCloseDetail} />}
    </View>
  );
}

/** Directs the header's Back button and the hardware one to `onBack`. */
function BackInterceptor({ onBack }: { onBack: () => void }): null {
  const isScreenVisible = use(IsScreenVisibleContext);
  const backOverrideRef = use(BackOverrideContext);
  const isOverlayOpen = use(OverlayStackContext)?.topOverlayId !== undefined;

  useHardwareBack(isScreenVisible && !isOverlayOpen, onBack);
  useEffect(() => {
    if (!backOverrideRef || !isScreenVisible) return;
    backOverrideRef.current = onBack;
    return () => {
      backOverrideRef.current = null;
    };
  }, [backOverrideRef, isScreenVisible, onBack]);

  return null;
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: "row", gap: PANE_GAP },
  singlePane: { alignSelf: "center", width: "100%", maxWidth: MAX_SINGLE_PANE_WIDTH },
  fill: { flex: 1 },
});
