import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../../components/Avatar";
import { Column } from "../../../components/Column";
import { Decoration } from "../../../components/Decoration";
import { Hint } from "../../../components/Hint";
import { LabeledValue } from "../../../components/LabeledValue";
import { Row } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { useToday } from "../../../hooks/useToday";
import { RecordHistory } from "../../audit/RecordHistory";
import { formatEvidenceLabels } from "../photoLists";
import { PhotoStateBadge } from "../PhotoStateBadge";
import { formatProvenance } from "../photoText";
import { FailedUploadNotice } from "./FailedUploadNotice";
import { PhotoActions, type PhotoActionsProps } from "./PhotoActions";

export function PhotoDetails(props: PhotoActionsProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { snapshot, photo } = props;
  const fields = [
    { label: t("common.node"), value: photo.node },
    { label: t("photos.fields.equipmentTag"), value: photo.equipmentTag },
    { label: t("photos.viewer.evidenceFor"), value: formatEvidenceLabels(snapshot, photo.id) },
    { label: t("photos.viewer.withdrawReason"), value: photo.withdrawReason },
    { label: t("photos.viewer.redactReason"), value: photo.redactReason },
  ];

  return (
    <>
      <PhotoStateBadge photo={photo} />
      <FailedUploadNotice photoId={photo.id} />
      <Text variant="titleLarge" color={photo.caption === null ? "onSurfaceVariant" : "onSurface"}>
        {photo.caption ?? t("photos.noCaption")}
      </Text>
      <Row gap={12}>
        <Decoration>
          <Avatar name={photo.takenByName} />
        </Decoration>
        <Column flex={1} gap={0}>
          <Text weight="semibold">{photo.takenByName}</Text>
          <Text variant="label">{formatProvenance(photo, today)}</Text>
        </Column>
      </Row>
      {!photo.isCaptureTimeKnown && <Hint message={t("photos.viewer.timeUnknown")} icon="Clock" />}
      {fields.map(({ label, value }) =>
        value ? <LabeledValue key={label} label={label} value={value} /> : null,
      )}
      <PhotoActions {...props} />
      {photo.number !== null && (
        <RecordHistory
          studyId={photo.studyId}
          targetId={photo.id}
          lastSequence={photo.lastSequence}
        />
      )}
    </>
  );
}
