import type { Drawing, Suggestion } from "@hazroom/domain/schemas/suggestion";
import { formatDrawingRef } from "@hazroom/domain/suggestions/drawingLookup";
import { normalizeLabel } from "@hazroom/domain/suggestions/labels";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { Row } from "../../../components/Row";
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

const MIN_WIDTH_FOR_LABEL = 375;

export const DrawingPanel = memo(function DrawingPanel({
  suggestion: { drawingRef, region },
  drawing,
  isInHistory,
  onLoad,
}: DrawingPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact, width, hasLargeText } = useLayout();
  const [viewport, setViewport] = useState<Size | null>(null);
  const [isEnlarged, setIsEnlarged] = useState(false);

  const enlargeProps = {
    label: t("suggestions.drawing.enlarge"),
    icon: "Maximize4",
    onPress: (): void => setIsEnlarged(true),
  } as const;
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
        <View style={styles.titles}>
          <Text variant="label" weight="bold" color="onSurface">
            {reference}
          </Text>
          {notes.length > 0 && <Text variant="label">{notes.join(" · ")}</Text>}
          {drawing && region && (
            <Row gap={6} aria-hidden style={!isCompact && styles.legend}>
              <View style={styles.swatch} />
              <Text variant="label" weight="semibold" color="info">
                {t("suggestions.drawing.region")}
              </Text>
            </Row>
          )}
        </View>
        {drawing &&
          (width < MIN_WIDTH_FOR_LABEL || hasLargeText ? (
            <IconButton {...enlargeProps} variant="plain" />
          ) : (
            <Button {...enlargeProps} variant="text" />
          ))}
      </Row>
      {drawing && (
        <View
          style={[styles.viewport, { minHeight: isCompact ? 124 : 190 }]}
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
        </View>
      )}
      {drawing && isEnlarged && (
        <DrawingViewer drawing={drawing} region={region} onClose={() => setIsEnlarged(false)} />
      )}
    </Card>
  );
});

const useStyles = createStyles(({ colors, isDark }) => ({
  panel: { flexGrow: 1, overflow: "hidden" },
  header: { minHeight: 48, paddingLeft: 15, paddingRight: 6 },
  titles: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: 8, paddingVertical: 6 },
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
  // A label on the sheet itself could cover a tag.
  legend: { marginLeft: "auto", paddingRight: 8 },
  swatch: {
    width: 18,
    height: 12,
    borderRadius: 3,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.info,
    backgroundColor: colors.infoContainer,
  },
}));
