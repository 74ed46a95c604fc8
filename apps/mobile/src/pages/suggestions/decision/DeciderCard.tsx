import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../../components/Avatar";
import { Card } from "../../../components/Card";
import { Decoration } from "../../../components/Decoration";
import { Row } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { TextColumn } from "../../../components/TextColumn";
import { useWorkspace } from "../../../hooks/useWorkspace";
import { EngineerSignInButton } from "./EngineerSignInButton";
import type { Decider } from "./useDecider";

export const DeciderCard = memo(function DeciderCard({ decider }: { decider: Decider }): ReactNode {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  const { displayName, company } = decider.membership;

  return (
    <Card variant="outlined" padding={10}>
      <Row gap={12} isWrapping>
        <Decoration>
          <Avatar name={displayName} tone="strong" />
        </Decoration>
        <TextColumn gap={0}>
          <Text variant="titleMedium">{displayName}</Text>
          <Text variant="label" numberOfLines={1}>
            {t("suggestions.decision.engineer", { company: company ?? workspace.name })}
          </Text>
        </TextColumn>
        <EngineerSignInButton label={t("suggestions.decision.notYou")} decider={decider} />
      </Row>
    </Card>
  );
});
