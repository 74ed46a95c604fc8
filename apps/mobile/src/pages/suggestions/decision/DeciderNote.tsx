import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../../components/Avatar";
import { Column } from "../../../components/Column";
import { Hint } from "../../../components/Hint";
import { IconButton } from "../../../components/IconButton";
import { IconContainer } from "../../../components/IconContainer";
import { Row } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useLayout } from "../../../theme/useLayout";
import { EngineerSignInButton } from "./EngineerSignInButton";
import type { Decider } from "./useDecider";

/** Says who would decide, or why nobody can. */
export const DeciderNote = memo(function DeciderNote({
  decider,
  isArchived,
}: {
  decider: Decider;
  isArchived: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const isOnline = useIsOnline();
  const name = decider.membership.displayName;
  const isTemporary = decider.temporaryToken !== undefined;

  if (isArchived) return <Hint icon="Lock" message={t("common.archivedReadOnly")} />;
  if (!decider.canDecide) {
    return (
      <Row justify={isCompact ? "center" : "space-between"} gap={0} isWrapping>
        <Hint icon="Lock" message={t("suggestions.decision.engineersOnly")} />
        <EngineerSignInButton label={t("suggestions.decision.engineerSignIn")} decider={decider} />
      </Row>
    );
  }

  const title = isOnline
    ? t("suggestions.decision.decidingAs", { name })
    : t("suggestions.decision.offline");
  const onlineSubtitle = isTemporary
    ? t("suggestions.decision.temporary")
    : t("suggestions.decision.final");
  return (
    <Row gap={12} justify={isCompact ? "center" : "flex-start"}>
      {isCompact ? (
        <Hint icon={isOnline ? "UserTick" : "CloudCross"} message={title} />
      ) : (
        <>
          {isOnline ? <Avatar name={name} /> : <IconContainer icon="CloudCross" tone="info" />}
          <Column gap={0} flex={1}>
            <Text variant="titleMedium">{title}</Text>
            <Text variant="label">
              {isOnline ? onlineSubtitle : t("suggestions.decision.offlineMessage")}
            </Text>
          </Column>
        </>
      )}
      {isTemporary && (
        <IconButton
          icon="Logout"
          label={t("suggestions.decision.signOut", { name })}
          variant="tonal"
          onPress={decider.endTemporarySession}
        />
      )}
    </Row>
  );
});
