import type { Drawing, Suggestion } from "@hazroom/domain/schemas/suggestion";
import { formatDrawingRef } from "@hazroom/domain/suggestions/drawingLookup";
import { normalizeLabel } from "@hazroom/domain/suggestions/labels";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { StatusBadge } from "../../../components/StatusBadge";
import { Text } from "../../../components/Text";
import { LIGHT_COLORS } from "../../../theme/colors";
import { createStyles } from "../../../theme/createStyles";
import { useLayout } from "../../../theme/useLayout";
import { cropToRegion, type Size } from "./cropToRegion";
import { DrawingSheet } from "./DrawingSheet";
import { DrawingViewer } from "./DrawingViewer";

type DrawingPanelProps = {
  suggestion: Suggestion;
  drawing: Drawing | null;
  isInHistory: boolean;
  onLoad: (drawingId: string) => void;
};

export function DrawingPanel({
  suggestion: { drawingRef, region },
  drawing,
  isInHistory,
  onLoad,
}: DrawingPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useLayout();
  const [viewport, setViewport] = useState<Size | null>(null);
  const [isEnlarged, setIsEnlarged] = useState(false);

  const reference = drawing ? formatDrawingRef(drawing) : drawingRef;
  const notes = [
    !drawing &&
      (isInHistory
        ? t("suggestions.drawing.notShownAtDecision")
        : t("suggestions.drawing.missing")),
    !isCompact && drawing?.title,
    normalizeLabel(reference) !== normalizeLabel(drawingRef) &&
      t("suggestions.drawing.citedAs", { drawingRef }),
  ].filter(Boolean);

  return (
    <Card variant="outlined" padding={0} gap={0} style={drawing && styles.panel}>
      <Row style={styles.header}>
        <Icon name="DocumentText" size={18} />
        <Row flex={1} isWrapping style={styles.titles}>
          <Text variant="label" weight="bold" color="onSurface">
            {reference}
          </Text>
          {notes.length > 0 && <Text variant="label">{notes.join(" · ")}</Text>}
        </Row>
        {drawing && (
          <Button
            label={t("suggestions.drawing.enlarge")}
            icon="Maximize4"
            variant="text"
            onPress={() => setIsEnlarged(true)}
          />
        )}
      </Row>
      {drawing && (
        <View
          style={[styles.viewport, { minHeight: isCompact ? 140 : 190 }]}
          onLayout={(event) => setViewport(event.nativeEvent.layout)}
        >
          <View style={styles.paper}>
            {viewport && (
              <View style={[styles.sheet, cropToRegion(drawing, region, viewport)]}>
                <DrawingSheet
                  drawing={drawing}
                  region={region}
                  regionStyle={styles.region}
                  onLoad={() => onLoad(drawing.id)}
                />
              </View>
            )}
          </View>
          {region && (
            <View aria-hidden style={styles.legend}>
              <StatusBadge label={t("suggestions.drawing.region")} tone="info" isSolid />
            </View>
          )}
        </View>
      )}
      {drawing && isEnlarged && (
        <DrawingViewer drawing={drawing} region={region} onClose={() => setIsEnlarged(false)} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  panel: { flexGrow: 1, overflow: "hidden" },
  header: { minHeight: 48, paddingLeft: 15, paddingRight: 6 },
  titles: { rowGap: 0, paddingVertical: 6 },
  viewport: { flexGrow: 1, borderTopWidth: 1, borderColor: colors.outlineVariant },
  // iOS ignores this filter and shows the sheet as it is. Enlarge does so everywhere.
  paper: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    backgroundColor: LIGHT_COLORS.surface,
    ...(isDark && { filter: "invert(0.89) hue-rotate(180deg)" }),
  },
  sheet: { position: "absolute" },
  region: { borderWidth: 2, borderRadius: 10 },
  legend: { position: "absolute", right: 8, bottom: 8 },
}));
