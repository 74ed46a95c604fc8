import type { Export } from "@hazroom/domain/schemas/export";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Decoration } from "../../components/Decoration";
import { IconContainer } from "../../components/IconContainer";
import { Card } from "../../components/Card";
import { ProgressBar } from "../../components/ProgressBar";
import { Row } from "../../components/Row";
import { StatusBadge } from "../../components/StatusBadge";
import { Text } from "../../components/Text";
import { TextColumn } from "../../components/TextColumn";
import { useToday } from "../../hooks/useToday";
import { formatDateTime } from "../../i18n/formatDate";
import { i18n } from "../../i18n/i18n";
import { useLayout } from "../../theme/useLayout";
import { FORMAT_ICONS } from "./formatIcons";
import { useDownloadExport } from "./useExports";

const STATE_TONES = {
  requested: "info",
  ready: "neutral",
  failed: "error",
  erased: "neutral",
} as const;

function formatFileSize(byteCount: number): string {
  return byteCount < 1_000_000
    ? i18n.t("reports.kilobytes", { size: Math.ceil(byteCount / 1_000).toString() })
    : i18n.t("reports.megabytes", { size: (byteCount / 1_000_000).toFixed(1) });
}

export function ExportRow({ record }: { record: Export }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const download = useDownloadExport(record.id);
  const name = t(`reports.formats.${record.format}.name`);
  const time = formatDateTime(record.requestedAt, today);
  const state = record.errorCode === "photo_redacted" ? "erased" : record.state;

  return (
    <Card padding={16}>
      <Row gap={12} isWrapping>
        <Row gap={12} style={styles.summary} isWrapping>
          <Decoration>
            <IconContainer icon={FORMAT_ICONS[record.format]} tone="neutral" />
          </Decoration>
          <TextColumn gap={2}>
            <Text variant="titleMedium">{name}</Text>
            <Text variant="label">
              {t("reports.requestedBy", { name: record.requestedByName, time })}
              {state === "ready" && ` · ${formatFileSize(record.byteCount ?? 0)}`}
            </Text>
          </TextColumn>
          <StatusBadge label={t(`reports.states.${state}`)} tone={STATE_TONES[state]} />
        </Row>
        {state === "ready" && (
          <Row isWrapping style={isCompact && styles.compactActions}>
            {record.format === "pdf" && (
              <Button
                label={t("reports.view")}
                accessibilityLabel={t("reports.viewLabel", { time })}
                icon={isCompact ? undefined : "Eye"}
                isFlexible={isCompact}
                onPress={() =>
                  navigation.navigate("ReportViewer", {
                    studyId: record.studyId,
                    exportId: record.id,
                  })
                }
              />
            )}
            <Button
              label={t("reports.download")}
              accessibilityLabel={t("reports.downloadLabel", { name, time })}
              icon={isCompact ? undefined : "DocumentDownload"}
              variant="tonal"
              isFlexible={isCompact}
              isLoading={download.isPending}
              onPress={() => download.mutate()}
            />
          </Row>
        )}
      </Row>
      {state === "requested" && (
        <>
          <ProgressBar accessibilityLabel={t("reports.preparing", { name })} />
          <Text variant="label">{t("reports.preparingHint")}</Text>
        </>
      )}
      {record.errorCode && <Text variant="label">{t(`reports.errors.${record.errorCode}`)}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  compactActions: { width: "100%" },
});
