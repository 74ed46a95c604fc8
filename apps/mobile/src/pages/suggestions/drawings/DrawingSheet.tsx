import type { Drawing, Region } from "@hazroom/domain/schemas/suggestion";
import { formatDrawingRef } from "@hazroom/domain/suggestions/drawingLookup";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { AuthenticatedImage } from "../../../components/AuthenticatedImage";
import { useWorkspace } from "../../../hooks/useWorkspace";
import { LIGHT_COLORS } from "../../../theme/colors";

type DrawingSheetProps = {
  drawing: Drawing;
  region: Region | null;
  regionStyle?: StyleProp<ViewStyle>;
  onLoad?: () => void;
};

/** Fills a parent of the drawing's aspect ratio, and marks the region that the model read. */
export function DrawingSheet({
  drawing,
  region,
  regionStyle,
  onLoad,
}: DrawingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  return (
    <>
      <AuthenticatedImage
        key={drawing.id}
        source={{
          kind: "drawing",
          workspaceId: workspace.id,
          imageId: drawing.id,
          sha256: drawing.sha256,
        }}
        accessibilityLabel={t("suggestions.drawing.image", {
          reference: formatDrawingRef(drawing),
        })}
        contentFit="fill"
        onLoad={onLoad}
        style={StyleSheet.absoluteFill}
      />
      {region && (
        <View
          accessible
          role="img"
          aria-label={t("suggestions.drawing.region")}
          style={[
            styles.region,
            regionStyle,
            {
              left: `${region.x * 100}%`,
              top: `${region.y * 100}%`,
              width: `${region.width * 100}%`,
              height: `${region.height * 100}%`,
            },
          ]}
        />
      )}
    </>
  );
}

// A sheet is white in both themes. There is no default border: zoomed in, it would cover tags.
const styles = StyleSheet.create({
  region: {
    position: "absolute",
    borderStyle: "dashed",
    borderColor: LIGHT_COLORS.info,
    backgroundColor: `${LIGHT_COLORS.info}26`,
  },
});
