import type { ImportIssue } from "@hazroom/domain/suggestions/importIssues";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { Column } from "../../../components/Column";
import { Text } from "../../../components/Text";

/** The `details` of an `invalid_import` error. `issues` may hold only the first of them. */
export type ImportRefusal = { issues: ImportIssue[]; issueCount: number };

const MAX_LISTED_ISSUES = 50;

export function ImportIssueList({ issues, issueCount }: ImportRefusal): ReactNode {
  const { t } = useTranslation();
  const listedIssues = issues.slice(0, MAX_LISTED_ISSUES);

  function formatLocation({ row, column }: ImportIssue): string {
    if (row === null) return t("suggestions.import.wholeFile");
    return column === null
      ? t("suggestions.import.row", { row })
      : t("suggestions.import.cell", { row, column });
  }

  return (
    <Card variant="outlined" gap={10}>
      <Column role="list" gap={10}>
        {listedIssues.map((issue, index) => (
          <Column key={index} role="listitem" gap={0}>
            <Text variant="label" weight="bold" color="error">
              {formatLocation(issue)}
            </Text>
            <Text>{t(`suggestions.import.issues.${issue.code}`, { value: issue.value })}</Text>
          </Column>
        ))}
      </Column>
      {issueCount > listedIssues.length && (
        <Text variant="label">
          {t("suggestions.import.moreIssues", { count: issueCount - listedIssues.length })}
        </Text>
      )}
    </Card>
  );
}
