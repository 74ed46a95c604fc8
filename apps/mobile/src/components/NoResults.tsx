import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./EmptyState";

export function NoResults({ isPlain }: { isPlain?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="SearchNormal1"
      title={t("common.noResults")}
      message={t("common.noResultsHint")}
      isPlain={isPlain}
    />
  );
}
