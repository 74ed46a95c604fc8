import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FilterChip } from "../../components/FilterChip";

type NodeFilterChipProps = {
  studyNodes: readonly string[];
  records: readonly { node: string | null }[];
  value: string | null;
  onChange: (node: string | null) => void;
};

/** Offers the study's nodes, then every other name that a record was filed under. */
export function NodeFilterChip({
  studyNodes,
  records,
  ...choiceProps
}: NodeFilterChipProps): ReactNode {
  const { t } = useTranslation();
  const options = useMemo(() => {
    const nodes = new Set([...studyNodes, ...records.flatMap(({ node }) => node ?? [])]);
    return Array.from(nodes, (node) => ({ value: node, label: node }));
  }, [studyNodes, records]);

  return (
    <FilterChip
      label={t("common.node")}
      allLabel={t("common.allNodes")}
      options={options}
      {...choiceProps}
    />
  );
}
