import type { ExportFormat } from "@hazroom/domain/schemas/export";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconContainer } from "../../components/IconContainer";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import { useEntitlement } from "../../hooks/useEntitlement";
import { useIsOnline } from "../../hooks/useIsOnline";
import { PlanNotice } from "../plan/PlanNotice";
import { useLayout } from "../../theme/useLayout";
import { FORMAT_ICONS } from "./formatIcons";
import { useRequestExport } from "./useExports";

type ExportFormatCardProps = { studyId: string; format: ExportFormat };

const MIN_CARD_WIDTH = 230;

export function ExportFormatCard({ studyId, format }: ExportFormatCardProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useLayout();
  const { canExport } = useEntitlement();
  const isOnline = useIsOnline();
  const request = useRequestExport(studyId);
  const [isPlanNoticeOpen, setIsPlanNoticeOpen] = useState(false);

  return (
    <Card style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}>
      <Row gap={12}>
        <IconContainer icon={FORMAT_ICONS[format]} />
        <Text variant="titleMedium" isHeading>
          {t(`reports.formats.${format}.name`)}
        </Text>
      </Row>
      <Text color="onSurfaceVariant" style={styles.description}>
        {t(`reports.formats.${format}.description`)}
      </Text>
      <Button
        label={t(`reports.formats.${format}.request`)}
        variant={format === "pdf" ? "primary" : "tonal"}
        isLoading={request.isPending}
        isDisabled={canExport && !isOnline}
        onPress={() => (canExport ? request.mutate(format) : setIsPlanNoticeOpen(true))}
      />
      {isPlanNoticeOpen && (
        <PlanNotice reason="export" onClose={() => setIsPlanNoticeOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1 },
  description: { flexGrow: 1 },
});
