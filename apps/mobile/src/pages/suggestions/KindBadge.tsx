import type { SuggestionKind } from "@hazroom/domain/schemas/suggestion";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "../../components/icons";
import { StatusBadge } from "../../components/StatusBadge";

export const ICON_BY_KIND: Record<SuggestionKind, IconName> = {
  cause: "Flash",
  consequence: "Hierarchy",
  safeguard: "Shield",
  recommendation: "TaskSquare",
};

export function KindBadge({ kind }: { kind: SuggestionKind }): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge label={t(`suggestions.kinds.${kind}`)} icon={ICON_BY_KIND[kind]} />;
}
