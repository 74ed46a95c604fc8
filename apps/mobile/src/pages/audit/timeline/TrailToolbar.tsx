import type { AuditSummary } from "@hazroom/domain/schemas/auditEvent";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { FilterChip } from "../../../components/FilterChip";
import { Row } from "../../../components/Row";
import { SearchField } from "../../../components/SearchField";
import { useLayout } from "../../../theme/useLayout";
import type { EventKind } from "../events/eventKinds";
import { DateRangeChip } from "./DateRangeChip";
import type { EventFilter } from "./eventFilter";

export type FilterControlProps = {
  kinds: readonly EventKind[];
  summary: Pick<AuditSummary, "actions" | "actors"> | undefined;
  filter: EventFilter;
  onFilterChange: (filter: EventFilter) => void;
};

export function TrailToolbar({
  kinds,
  summary,
  filter,
  onFilterChange,
}: FilterControlProps): ReactNode {
  const { t } = useTranslation();
  const { isExpanded, isCompact } = useLayout();
  const variant = isExpanded ? "inset" : "surface";
  const updateFilter = (changes: Partial<EventFilter>): void =>
    onFilterChange({ ...filter, ...changes });

  return (
    <Row isWrapping style={styles.toolbar}>
      <SearchField
        label={t("audit.timeline.search")}
        value={filter.search}
        onChangeText={(search) => updateFilter({ search })}
        variant={variant}
        style={isCompact ? styles.searchRow : styles.search}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        {!isExpanded && (
          <FilterChip
            label={t("audit.timeline.kind")}
            allLabel={t("audit.kinds.all")}
            options={kinds.map(({ name, icon }) => ({
              value: name,
              label: t(`audit.kinds.${name}`),
              icon,
            }))}
            value={filter.kind?.name ?? null}
            onChange={(name) =>
              updateFilter({ kind: kinds.find((kind) => kind.name === name) ?? null })
            }
          />
        )}
        <FilterChip
          label={t("audit.timeline.person")}
          allLabel={t("audit.timeline.anyone")}
          options={summary?.actors.map(({ id, name }) => ({ value: id, label: name })) ?? []}
          value={filter.actorId}
          onChange={(actorId) => updateFilter({ actorId })}
          variant={variant}
        />
        <DateRangeChip range={filter} onChange={updateFilter} variant={variant} />
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: 12 },
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  chipScroller: { flexGrow: 0 },
  chips: { gap: 8 },
  searchRow: { width: "100%" },
});
