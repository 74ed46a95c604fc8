import type { Study } from "@hazroom/domain/schemas/study";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Decoration } from "../../components/Decoration";
import { EmptyState } from "../../components/EmptyState";
import { Hint } from "../../components/Hint";
import { IconContainer } from "../../components/IconContainer";
import type { IconName } from "../../components/icons";
import { ListItem } from "../../components/ListItem";
import { Row } from "../../components/Row";
import { ScrollArea } from "../../components/ScrollArea";
import { Text } from "../../components/Text";
import { useWorkspace } from "../../hooks/useWorkspace";
import { CopyableValue } from "../../components/CopyableValue";
import { TemplateActions } from "./import/TemplateActions";

type SuggestionsEmptyStateProps = {
  study: Study;
  /** Null for someone who may not import. */
  onImport: (() => void) | null;
  onOpenDrawings: () => void;
};

/** Explains both ways in, for a study that has never had a suggestion. */
export function SuggestionsEmptyState({
  study,
  onImport,
  onOpenDrawings,
}: SuggestionsEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isAdmin } = useWorkspace();
  const importHint =
    study.status === "archived"
      ? t("common.archivedReadOnly")
      : t("suggestions.import.facilitatorsOnly");

  return (
    <ScrollArea>
      <Card style={styles.card}>
        <EmptyState
          icon="Cpu"
          title={t("suggestions.empty.queueTitle")}
          message={t("suggestions.empty.optional")}
          isPlain
        />
        <Row gap={12} align="stretch" isWrapping style={styles.sources}>
          <SourceCard
            icon="DocumentUpload"
            title={t("suggestions.empty.fileTitle")}
            message={t("suggestions.empty.fileMessage")}
          >
            <TemplateActions nodes={study.nodes} />
            {onImport ? (
              <Button
                label={t("suggestions.import.action")}
                icon="Add"
                variant="primary"
                onPress={onImport}
              />
            ) : (
              <Hint message={importHint} />
            )}
          </SourceCard>
          <SourceCard
            icon="Key"
            title={t("suggestions.empty.keyTitle")}
            message={t("suggestions.empty.keyMessage")}
          >
            <CopyableValue label={t("suggestions.empty.studyId")} value={study.id} />
            {isAdmin ? (
              <Button
                label={t("suggestions.empty.manageKeys")}
                variant="outlined"
                onPress={() => navigation.navigate("ApiKeys")}
              />
            ) : (
              <Hint message={t("suggestions.empty.keysByAdmin")} />
            )}
          </SourceCard>
          <Card variant="outlined" style={styles.drawings}>
            <ListItem
              variant="plain"
              leading={<IconContainer icon="DocumentText" />}
              title={t("suggestions.drawings.title")}
              subtitle={t("suggestions.drawings.emptyMessage")}
              hasChevron
              onPress={onOpenDrawings}
            />
          </Card>
        </Row>
      </Card>
    </ScrollArea>
  );
}

type SourceCardProps = { icon: IconName; title: string; message: string; children: ReactNode };

function SourceCard({ icon, title, message, children }: SourceCardProps): ReactNode {
  return (
    <Card variant="outlined" gap={10} style={styles.source}>
      <Row gap={12}>
        <Decoration>
          <IconContainer icon={icon} />
        </Decoration>
        <Text variant="titleMedium" isHeading>
          {title}
        </Text>
      </Row>
      <Text color="onSurfaceVariant" style={styles.fill}>
        {message}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  fill: { flexGrow: 1 },
  sources: { width: "100%", maxWidth: 960 },
  source: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
  drawings: { width: "100%" },
});
