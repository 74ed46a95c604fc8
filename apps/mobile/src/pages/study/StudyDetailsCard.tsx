import { hasPermission } from "@hazroom/domain/permissions";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Hint } from "../../components/Hint";
import { LabeledValue } from "../../components/LabeledValue";
import { PendingSyncBadge } from "../../components/PendingSyncBadge";
import { Row } from "../../components/Row";
import { Text } from "../../components/Text";
import type { StudyView } from "../../domain/StudyView";
import { usePrincipal } from "../../hooks/usePrincipal";
import { formatDate } from "../../i18n/formatDate";
import { EditStudySheet } from "./EditStudySheet";
import { StudyStatusBadge } from "./StudyStatusBadge";

export function StudyDetailsCard({ snapshot }: { snapshot: StudyView }): ReactNode {
  const { t } = useTranslation();
  const principal = usePrincipal(snapshot);
  const [isEditing, setIsEditing] = useState(false);
  const { study, syncStateById } = snapshot;
  const notStated = t("study.details.notStated");

  return (
    <Card gap={16}>
      <Row isWrapping>
        <StudyStatusBadge status={study.status} />
        {syncStateById.get(study.id) === "pending" && <PendingSyncBadge />}
      </Row>
      <Text variant="titleLarge" isHeading>
        {study.title}
      </Text>
      <Card variant="inset" gap={16}>
        <LabeledValue label={t("study.fields.facility")} value={study.facility ?? notStated} />
        <LabeledValue label={t("study.fields.chair")} value={study.chairName} />
        <LabeledValue
          label={t("study.fields.createdBy")}
          value={`${study.createdByName} · ${formatDate(study.createdAt)}`}
        />
      </Card>
      <LabeledValue label={t("study.fields.scope")}>
        <Text>{study.scope ?? notStated}</Text>
      </LabeledValue>
      {study.status === "archived" ? (
        <Hint icon="Lock" message={t("common.archivedReadOnly")} />
      ) : hasPermission(principal, "study.edit") ? (
        <Button
          label={t("study.details.edit")}
          icon="Edit2"
          variant="tonal"
          onPress={() => setIsEditing(true)}
        />
      ) : (
        <Hint message={t("study.details.editHint")} />
      )}
      {!hasPermission(principal, "study.archive") && (
        <Hint message={t("study.details.archiveHint")} />
      )}
      {isEditing && <EditStudySheet snapshot={snapshot} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
