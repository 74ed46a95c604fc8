import type { Export } from "@hazroom/domain/schemas/export";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState";
import { QueryState } from "../../components/QueryState";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { SearchableList } from "../../components/SearchableList";
import { SectionLabel } from "../../components/SectionLabel";
import type { ScreenProps } from "../../domain/navigation";
import { useStudy } from "../../hooks/useStudy";
import { formatDateTime, getToday } from "../../i18n/formatDate";
import { i18n } from "../../i18n/i18n";
import { ExportFormatCard } from "./ExportFormatCard";
import { ExportNotices } from "./ExportNotices";
import { ExportRow } from "./ExportRow";
import { useExports } from "./useExports";

const FORMATS = ["pdf", "xlsx", "bundle"] as const;

function getExportSearchFields({ format, requestedByName, requestedAt }: Export): string[] {
  return [
    format,
    i18n.t(`reports.formats.${format}.name`),
    requestedByName,
    formatDateTime(requestedAt, getToday()),
  ];
}

export function ReportsScreen({ route }: ScreenProps<"Reports">): ReactElement {
  const { t } = useTranslation();
  const { studyId } = route.params;
  const { data: snapshot } = useStudy(studyId);
  const exportsQuery = useExports(studyId);

  return (
    <Screen title={t("reports.title")} subtitle={snapshot?.study.title} isScrollable>
      <ExportNotices studyId={studyId} />
      <Row gap={12} align="stretch" isWrapping>
        {FORMATS.map((format) => (
          <ExportFormatCard key={format} studyId={studyId} format={format} />
        ))}
      </Row>
      <SectionLabel label={t("reports.listTitle")} />
      <QueryState query={exportsQuery}>
        {(records) =>
          records.length === 0 ? (
            <EmptyState
              icon="DocumentText"
              title={t("reports.emptyTitle")}
              message={t("reports.emptyMessage")}
            />
          ) : (
            <SearchableList
              searchLabel={t("reports.search")}
              items={records}
              getSearchFields={getExportSearchFields}
              renderItem={(record) => <ExportRow record={record} />}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
