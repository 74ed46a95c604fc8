import type { Drawing, Region } from "@hazroom/domain/schemas/suggestion";
import { formatDrawingRef } from "@hazroom/domain/suggestions/drawingLookup";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { Overlay } from "../../../components/Overlay";
import { ScreenFrame } from "../../../components/ScreenFrame";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ZoomableView } from "../../../components/ZoomableView";
import { useLayout } from "../../../theme/useLayout";
import { DrawingSheet } from "./DrawingSheet";

type DrawingViewerProps = { drawing: Drawing; region?: Region | null; onClose: () => void };

/** The zoom limit, at which the smallest lettering of a large sheet is easy to read. */
const MAX_DP_PER_PIXEL = 2;
const MIN_ZOOM_RANGE = 4;

export function DrawingViewer({ drawing, region = null, onClose }: DrawingViewerProps): ReactNode {
  const { t } = useTranslation();
  const { width, height, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const reference = formatDrawingRef(drawing);
  const pixelsPerDp = Math.max(drawing.width / width, drawing.height / height);

  return (
    <Overlay label={reference} onClose={onClose}>
      <ScreenFrame>
        <ScreenHeader
          title={reference}
          subtitle={drawing.title ?? undefined}
          leading={<IconButton icon="CloseCircle" label={t("common.close")} onPress={onClose} />}
        />
        <Card padding={0} style={[styles.viewport, { marginBottom: insets.bottom + gutter }]}>
          <ZoomableView
            aspectRatio={drawing.width / drawing.height}
            maxScale={Math.max(MIN_ZOOM_RANGE, pixelsPerDp * MAX_DP_PER_PIXEL)}
            initialRegion={region ? addSurroundings(region) : undefined}
          >
            <DrawingSheet drawing={drawing} region={region} />
          </ZoomableView>
        </Card>
      </ScreenFrame>
    </Overlay>
  );
}

function addSurroundings({ x, y, width, height }: Region): Region {
  return { x: x - width / 4, y: y - height / 4, width: width * 1.5, height: height * 1.5 };
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: "hidden" } });
