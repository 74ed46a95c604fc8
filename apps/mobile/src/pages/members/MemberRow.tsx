import type { Membership } from "@hazroom/domain/schemas/workspace";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/Avatar";
import { ListItem } from "../../components/ListItem";
import { Row } from "../../components/Row";
import { StatusBadge } from "../../components/StatusBadge";
import { useWorkspace } from "../../hooks/useWorkspace";
import { useLayout } from "../../theme/useLayout";

type MemberRowProps = {
  member: Membership;
  variant: "card" | "plain";
  onOpen: (member: Membership) => void;
};

export function MemberRow({ member, variant, onOpen }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { membership, isAdmin } = useWorkspace();
  const { displayName, email, active, role, isEngineer } = member;
  const canEdit = email !== null && (isAdmin || member.id === membership.id);

  const badges = (
    <Row isWrapping>
      {!active && <StatusBadge label={t("members.inactive")} />}
      {active && (role === "admin" || !isEngineer) && (
        <StatusBadge label={t(`members.roles.${role}`)} />
      )}
      {active && isEngineer && <StatusBadge label={t("members.engineer")} tone="info" />}
    </Row>
  );

  return (
    <ListItem
      variant={variant}
      leading={<Avatar name={displayName} tone={active ? "brand" : "neutral"} />}
      title={displayName}
      subtitle={email ?? t("members.accountDeleted")}
      trailing={!isCompact && badges}
      onPress={canEdit ? () => onOpen(member) : undefined}
    >
      {isCompact && badges}
    </ListItem>
  );
}
