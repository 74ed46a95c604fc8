import { groupBy } from "@hazroom/domain/groupBy";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import { type ReactNode, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { NoResults } from "../../../components/NoResults";
import { RecordList } from "../../../components/RecordList";
import { Row } from "../../../components/Row";
import { SearchField } from "../../../components/SearchField";
import { Text } from "../../../components/Text";
import { useSearch } from "../../../hooks/useSearch";
import { findTypedRecord } from "../events/recordLookup";
import { useToggledIds } from "../events/useToggledIds";
import { type ReadinessEntry, ReadinessRow } from "./ReadinessRow";
import { useReadinessItems } from "./useReadinessItems";

type ReadinessListProps = { snapshot: StudySnapshot; header?: ReactNode };

/** Keeps a thousand pending suggestions from burying the late recommendations under them. */
const COLLAPSED_ITEM_COUNT = 3;

function getSearchFields({ label, target }: ReadinessEntry): (string | null)[] {
  const { text, node } = target?.record ?? { text: null, node: null };
  return [label, text, node].filter((field) => typeof field === "string");
}

export function ReadinessList({ snapshot, header }: ReadinessListProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const [expandedCodes, toggleCode] = useToggledIds();
  const items = useReadinessItems(snapshot);
  const entries = useMemo(
    () => items.map((item) => ({ ...item, target: findTypedRecord(snapshot, item.targetId) })),
    [items, snapshot],
  );

  const matches = useSearch(entries, search, getSearchFields);
  const sections = [...groupBy(matches, (entry) => entry.code)].map(([code, group]) => {
    const count = group.length;
    const isCollapsed = count > COLLAPSED_ITEM_COUNT + 1 && !expandedCodes.has(code);
    return {
      key: code,
      title: t("audit.readiness.group", { title: t(`audit.readiness.codes.${code}`), count }),
      items: isCollapsed ? group.slice(0, COLLAPSED_ITEM_COUNT) : group,
      footer: isCollapsed && (
        <Button
          label={t("audit.readiness.showAll", { count })}
          variant="text"
          trailingIcon="ArrowDown2"
          onPress={() => toggleCode(code)}
        />
      ),
    };
  });

  return (
    <RecordList
      label={t("audit.readiness.label")}
      sections={sections}
      getKey={({ code, targetId, label }) => [code, targetId, label].join()}
      renderItem={(entry) => <ReadinessRow studyId={snapshot.study.id} entry={entry} />}
      header={
        <>
          {header}
          {items.length > 0 && (
            <>
              <Row justify="space-between" isWrapping>
                <Text variant="titleLarge" isHeading>
                  {t("audit.readiness.heading")}
                </Text>
                <Text variant="label">{t("audit.readiness.count", { count: items.length })}</Text>
              </Row>
              <SearchField
                label={t("audit.readiness.search")}
                value={search}
                onChangeText={setSearch}
              />
            </>
          )}
        </>
      }
      empty={
        items.length > 0 ? (
          <NoResults />
        ) : (
          <EmptyState
            icon="ClipboardTick"
            tone="neutral"
            title={t("audit.readiness.count", { count: 0 })}
            message={t("audit.readiness.emptyMessage")}
          />
        )
      }
    />
  );
}
