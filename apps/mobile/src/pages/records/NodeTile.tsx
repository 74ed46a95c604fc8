import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconContainer } from "../../components/IconContainer";
import { ListItem } from "../../components/ListItem";

export function NodeTile({ node }: { node: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListItem
      variant="inset"
      leading={<IconContainer icon="Hierarchy" tone="strong" />}
      title={node}
      subtitle={t("common.node")}
    />
  );
}
