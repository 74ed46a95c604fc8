import { createUpdateData } from "@hazroom/domain/mutations/updateData";
import { hasPermission } from "@hazroom/domain/permissions";
import { formatRecordLabel } from "@hazroom/domain/recordLabels";
import type { Recommendation } from "@hazroom/domain/schemas/recommendation";
import type { Suggestion } from "@hazroom/domain/schemas/suggestion";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Column } from "../../components/Column";
import { DetailPane } from "../../components/DetailPane";
import { FormNodeField, FormTextField } from "../../components/form/fields";
import { Hint } from "../../components/Hint";
import { IconButton } from "../../components/IconButton";
import { IconContainer } from "../../components/IconContainer";
import { ListItem } from "../../components/ListItem";
import { PickerField } from "../../components/PickerField";
import { SectionLabel } from "../../components/SectionLabel";
import { showErrorToast } from "../../components/toast";
import type { StudyView } from "../../domain/StudyView";
import { useEnqueueMutation } from "../../hooks/useEnqueueMutation";
import { usePrincipal } from "../../hooks/usePrincipal";
import { formatDate } from "../../i18n/formatDate";
import { RecordHistory } from "../audit/RecordHistory";
import { CommentSection } from "../comments/CommentSection";
import { EvidencePhotos } from "../photos/EvidencePhotos";
import { NodeTile } from "../records/NodeTile";
import { RecordHeading } from "../records/RecordHeading";
import { TileRow } from "../records/TileRow";
import { CloseRecommendationSheet } from "./CloseRecommendationSheet";
import { DueDateField } from "./DueDateField";
import { LopaSheet } from "./LopaSheet";
import { OriginTile } from "./OriginTile";
import { OutcomeCard } from "./OutcomeCard";
import { OwnerField } from "./OwnerField";
import { ReasonedEditSheet } from "./ReasonedEditSheet";
import { RecommendationActions } from "./RecommendationActions";
import { RecommendationBadge } from "./RecommendationBadge";
import { ReopenDialog } from "./ReopenDialog";
import { ReviewFlagNotice } from "./ReviewFlagNotice";
import { StatusSteps } from "./StatusSteps";
import type { RecommendationChanges } from "./useEditRecommendation";

type RecommendationDetailProps = {
  snapshot: StudyView;
  recommendation: Recommendation;
  /** The later rejection of its suggestion, which flags it for review. */
  rejection: Suggestion | undefined;
  today: string;
};

export function RecommendationDetail({
  snapshot,
  recommendation,
  rejection,
  today,
}: RecommendationDetailProps): ReactNode {
  const { t } = useTranslation();
  const { id, studyId, node, status, dueDate, originalDueDate } = recommendation;
  const { photoIds, isLopaReferral, lopaReference } = recommendation;
  const principal = usePrincipal(snapshot);
  const enqueueMutation = useEnqueueMutation(studyId);
  const [dialog, setDialog] = useState<"reword" | "dueDate" | "close" | "reopen" | "lopa">();
  const sheetProps = { recommendation, onClose: () => setDialog(undefined) };

  const isActive = snapshot.study.status === "active";
  const canMove = isActive && hasPermission(principal, "recommendation.move", recommendation);
  const canAssign = isActive && hasPermission(principal, "recommendation.assign", recommendation);
  const canReword = isActive && hasPermission(principal, "recommendation.reword");

  async function applyChanges(changes: RecommendationChanges): Promise<void> {
    const data = createUpdateData(recommendation, changes);
    if (data) await enqueueMutation({ type: "recommendation.update", data });
  }

  return (
    <>
      <DetailPane
        actionsNote={
          isActive && !canMove && <Hint message={t("recommendations.move.restricted")} />
        }
        actions={
          canMove && (
            <RecommendationActions
              status={status}
              onMove={(nextStatus) =>
                void applyChanges({ status: nextStatus }).catch(showErrorToast)
              }
              onOpenDialog={setDialog}
            />
          )
        }
      >
        <RecordHeading
          label={formatRecordLabel("recommendation", recommendation.number)}
          text={recommendation.text}
          syncState={snapshot.syncStateById.get(id)}
          action={
            canReword && (
              <IconButton
                icon="Edit2"
                label={t("recommendations.reword.title")}
                variant="tonal"
                onPress={() => setDialog("reword")}
              />
            )
          }
        >
          <RecommendationBadge recommendation={recommendation} today={today} />
        </RecordHeading>
        {rejection && <ReviewFlagNotice rejection={rejection} />}
        <StatusSteps recommendation={recommendation} />
        <OutcomeCard recommendation={recommendation} />
        <TileRow>
          <OwnerField
            recommendations={snapshot.recommendations}
            value={recommendation}
            onChange={(owner) => void applyChanges(owner).catch(showErrorToast)}
            isDisabled={!canAssign}
          />
          <PickerField
            label={t("recommendations.dueDate.label")}
            icon="Calendar"
            valueText={dueDate === null ? undefined : formatDate(dueDate)}
            placeholder={t("recommendations.dueDate.none")}
            hint={
              originalDueDate !== null && originalDueDate !== dueDate
                ? t("recommendations.dueDate.original", { date: formatDate(originalDueDate) })
                : undefined
            }
            isDisabled={!canAssign}
            onPress={() => setDialog("dueDate")}
          />
        </TileRow>
        {canMove && !canReword && (
          <Hint
            message={t(
              canAssign
                ? "recommendations.reword.restricted"
                : "recommendations.move.assignRestricted",
            )}
          />
        )}
        <TileRow>
          <OriginTile snapshot={snapshot} recommendation={recommendation} />
          {node !== null && <NodeTile node={node} />}
          {isLopaReferral && (
            <ListItem
              variant="inset"
              leading={<IconContainer icon="Layer" tone="strong" />}
              title={t("recommendations.lopa.badge")}
              subtitle={lopaReference ?? t("recommendations.lopa.noReference")}
              hasChevron={canMove}
              onPress={canMove ? () => setDialog("lopa") : undefined}
            />
          )}
        </TileRow>
        {photoIds.length > 0 && (
          <Column gap={8}>
            <SectionLabel label={t("recommendations.evidence")} />
            <EvidencePhotos
              studyId={studyId}
              photoIds={photoIds}
              onChange={canMove ? (ids) => applyChanges({ photoIds: ids }) : undefined}
            />
          </Column>
        )}
        <CommentSection snapshot={snapshot} targetId={id} kind="progressNote">
          {canMove && photoIds.length === 0 && (
            <EvidencePhotos
              studyId={studyId}
              photoIds={photoIds}
              onChange={(ids) => applyChanges({ photoIds: ids })}
            />
          )}
          {canMove && !isLopaReferral && (
            <Button
              label={t("recommendations.lopa.action")}
              icon="Layer"
              variant="tonal"
              onPress={() => setDialog("lopa")}
            />
          )}
        </CommentSection>
        <RecordHistory studyId={studyId} targetId={id} lastSequence={recommendation.lastSequence} />
      </DetailPane>
      {dialog === "reword" && (
        <ReasonedEditSheet kind="reword" {...sheetProps}>
          <FormTextField name="text" label={t("recommendations.text")} isMultiline autoFocus />
          <FormNodeField name="node" nodes={snapshot.study.nodes} />
        </ReasonedEditSheet>
      )}
      {dialog === "dueDate" && (
        <ReasonedEditSheet kind="dueDate" {...sheetProps}>
          <DueDateField />
        </ReasonedEditSheet>
      )}
      {dialog === "close" && <CloseRecommendationSheet {...sheetProps} />}
      {dialog === "reopen" && <ReopenDialog {...sheetProps} />}
      {dialog === "lopa" && <LopaSheet {...sheetProps} />}
    </>
  );
}
