import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState";
import { QueryState } from "../../components/QueryState";
import { Row } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { SectionLabel } from "../../components/SectionLabel";
import type { ScreenProps } from "../../domain/navigation";
import { useStudy } from "../../hooks/useStudy";
import { ExportFormatCard } from "./ExportFormatCard";
import { ExportNotices } from "./ExportNotices";
import { ExportRow } from "./ExportRow";
import { useExports } from "./useExports";

const FORMATS = ["pdf", "xlsx", "bundle"] as const;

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
            records.map((record) => <ExportRow key={record.id} record={record} />)
          )
        }
      </QueryState>
    </Screen>
  );
}
