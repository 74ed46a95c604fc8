import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "../../components/IconButton";
import { Row } from "../../components/Row";
import { SearchField } from "../../components/SearchField";

type FilterToolbarProps = {
  searchLabel: string;
  query: string;
  onChangeQuery: (query: string) => void;
  /** Called when the filters are hidden, so that no filter is ever active out of sight. */
  onClearFilters: () => void;
  /** The filter chips. */
  children: ReactNode;
};

export function FilterToolbar({
  searchLabel,
  query,
  onChangeQuery,
  onClearFilters,
  children,
}: FilterToolbarProps): ReactNode {
  const { t } = useTranslation();
  const [areFiltersVisible, setAreFiltersVisible] = useState(false);

  function toggleFilters(): void {
    if (areFiltersVisible) onClearFilters();
    setAreFiltersVisible(!areFiltersVisible);
  }

  return (
    <>
      <Row>
        <SearchField
          label={searchLabel}
          placeholder={t("records.searchPlaceholder")}
          value={query}
          onChangeText={onChangeQuery}
          style={styles.search}
        />
        <IconButton
          icon="Filter"
          label={t(areFiltersVisible ? "records.clearFilters" : "records.filters")}
          variant={areFiltersVisible ? "secondary" : "surface"}
          onPress={toggleFilters}
        />
      </Row>
      {areFiltersVisible && <Row isWrapping>{children}</Row>}
    </>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
