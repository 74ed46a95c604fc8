import type { Mutation } from "@hazroom/domain/schemas/mutation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card";
import { LabeledValue } from "../../components/LabeledValue";
import { Row } from "../../components/Row";
import { formatConflictingText } from "./describeOutboxItem";

type ConflictComparisonProps = {
  mutation: Mutation;
  ownText: string;
  current: Record<string, unknown>;
};

export function ConflictComparison({
  mutation,
  ownText,
  current,
}: ConflictComparisonProps): ReactNode {
  const { t } = useTranslation();
  const theirLabel =
    typeof current.markedByName === "string"
      ? t("sync.conflict.theirsBy", { name: current.markedByName })
      : t("sync.conflict.theirs");
  return (
    <Row align="stretch" isWrapping>
      <Card variant="inset" style={styles.version}>
        <LabeledValue label={theirLabel} value={formatConflictingText(mutation, current)} />
      </Card>
      <Card variant="inset" style={styles.version}>
        <LabeledValue label={t("sync.conflict.mine")} value={ownText} />
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({ version: { flexGrow: 1, flexShrink: 1, flexBasis: 220 } });
