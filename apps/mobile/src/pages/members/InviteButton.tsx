import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { CollapsibleButton } from "../../components/CollapsibleButton";
import { useEntitlement } from "../../hooks/useEntitlement";
import { PlanNotice } from "../plan/PlanNotice";
import { InviteSheet } from "./InviteSheet";

export function InviteButton(): ReactElement {
  const { t } = useTranslation();
  const { canInvite } = useEntitlement();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);

  return (
    <>
      <CollapsibleButton
        label={t("members.invite.action")}
        icon="UserAdd"
        variant="primary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen &&
        (canInvite ? (
          <InviteSheet onClose={closeDialog} />
        ) : (
          <PlanNotice reason="invite" onClose={closeDialog} />
        ))}
    </>
  );
}
