import type { Photo } from "@hazroom/domain/schemas/photo";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Column } from "../../../components/Column";
import { Row } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { useToday } from "../../../hooks/useToday";
import { PhotoStateBadge } from "../PhotoStateBadge";
import { formatProvenance } from "../photoText";

type PhotoSummaryProps = { photo: Photo; onShowDetails: () => void };

/** The essentials under the photo, where there is no room for the side panel. */
export function PhotoSummary({ photo, onShowDetails }: PhotoSummaryProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Card padding={16} style={styles.card}>
      <Column gap={2}>
        <Text variant="titleMedium" numberOfLines={2}>
          {photo.caption ?? t("photos.noCaption")}
        </Text>
        <Text variant="label" numberOfLines={1}>
          {[photo.equipmentTag, photo.takenByName].filter(Boolean).join(" · ")}
        </Text>
        <Text variant="label">{formatProvenance(photo, today)}</Text>
      </Column>
      <Row justify="space-between" isWrapping>
        <PhotoStateBadge photo={photo} />
        <Button
          label={t("photos.viewer.details")}
          icon="InfoCircle"
          variant="tonal"
          onPress={onShowDetails}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { margin: 12 } });
