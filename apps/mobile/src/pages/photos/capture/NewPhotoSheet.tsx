import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Column } from "../../../components/Column";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { DialogContent } from "../../../components/Dialog";
import { Form } from "../../../components/form/Form";
import { FormErrorNotice } from "../../../components/form/FormErrorNotice";
import { Hint } from "../../../components/Hint";
import { Notice } from "../../../components/Notice";
import { Overlay } from "../../../components/Overlay";
import { Row } from "../../../components/Row";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useStudy } from "../../../hooks/useStudy";
import { useLayout } from "../../../theme/useLayout";
import { PHOTO_FORM_SCHEMA } from "../photoDetails";
import { PhotoFields } from "../PhotoFields";
import { DraftPreview } from "./DraftPreview";
import { ImportFailureNotice } from "./ImportFailures";
import { DRAFT_KEYS, type ImportFailure, type PhotoDraft } from "./photoDrafts";
import { SaveButtons } from "./SaveButtons";
import { useDraftActions, type DraftActionOptions } from "./useDraftActions";

type NewPhotoSheetProps = DraftActionOptions & {
  failures: readonly ImportFailure[] | undefined;
  isRecovered: boolean;
  /** Hides the sheet and keeps the drafts. */
  onClose: () => void;
};

export function NewPhotoSheet(props: NewPhotoSheetProps): ReactNode {
  const { data: snapshot } = useStudy(props.draft.studyId);
  return snapshot && <NewPhotoForm {...props} snapshot={snapshot} />;
}

function NewPhotoForm(props: NewPhotoSheetProps & { snapshot: StudySnapshot }): ReactNode {
  const { snapshot, draft, laterDrafts, failures, isRecovered, onTakePhoto, onClose } = props;
  const { workspaceId } = snapshot.study;
  const { t } = useTranslation();
  const { isCompact, isExpanded } = useLayout();
  const isOnline = useIsOnline();
  const actions = useDraftActions(props, workspaceId);
  const [draftsToDiscard, setDraftsToDiscard] = useState<PhotoDraft[] | null>(null);

  const count = laterDrafts.length + 1;
  const title = t("photos.capture.title", { count });
  const isFromCamera = draft.captureSource === "camera";
  const Body = isExpanded ? Row : Column;
  const cancelProps = {
    label: t("common.cancel"),
    isDisabled: actions.isBusy,
    onPress: () => setDraftsToDiscard([draft, ...laterDrafts]),
  };

  function renderPreviewAction(): ReactNode {
    if (count === 1 && !isFromCamera) return null;
    const isRetake = count === 1;
    return (
      <Button
        label={isRetake ? t("photos.capture.retake") : t("common.remove")}
        icon={isRetake ? "Camera" : "Trash"}
        variant="surface"
        isDisabled={actions.isBusy}
        onPress={() => (isRetake ? onTakePhoto(draft) : setDraftsToDiscard([draft]))}
      />
    );
  }

  const offlineNotice = !isOnline && (
    <Notice
      icon="CloudCross"
      title={t("photos.capture.offlineTitle")}
      message={t("photos.capture.offlineMessage", { count })}
    />
  );

  return (
    <>
      <Overlay label={title} onClose={onClose}>
        <Form
          draftKey={DRAFT_KEYS.details(draft.id)}
          initialValues={actions.initialValues}
          validationSchema={PHOTO_FORM_SCHEMA}
          onSubmit={actions.saveValues}
        >
          <DialogContent
            title={title}
            subtitle={isRecovered ? t("photos.capture.recovered", { count }) : undefined}
            isWide={isExpanded}
            onClose={onClose}
            headerAction={<Button {...cancelProps} variant="text" />}
            notice={<FormErrorNotice />}
            actions={
              <SaveButtons
                draftCount={count}
                isFromCamera={isFromCamera}
                isDisabled={actions.isBusy}
                onChooseMode={actions.setSaveMode}
              />
            }
          >
            {failures && <ImportFailureNotice failures={failures} />}
            <Body gap={isCompact ? 16 : 20} align="stretch">
              <Column flex={isExpanded ? 5 : undefined}>
                <DraftPreview
                  draft={draft}
                  laterDrafts={laterDrafts}
                  workspaceId={workspaceId}
                  action={renderPreviewAction()}
                />
                {isExpanded && offlineNotice}
              </Column>
              <Column flex={isExpanded ? 4 : undefined}>
                <PhotoFields snapshot={snapshot} />
                {count > 1 && <Hint message={t("photos.capture.saveAllHint")} />}
                {!isExpanded && offlineNotice}
              </Column>
            </Body>
          </DialogContent>
        </Form>
      </Overlay>
      {draftsToDiscard && (
        <ConfirmDialog
          icon="Trash"
          title={t("photos.capture.discardTitle", { count: draftsToDiscard.length })}
          message={t("photos.capture.discardMessage", { count: draftsToDiscard.length })}
          cancelLabel={t("photos.capture.keep")}
          confirmLabel={t("photos.capture.discard")}
          isDestructive
          onConfirm={() => actions.discardDrafts(draftsToDiscard)}
          onClose={() => setDraftsToDiscard(null)}
        />
      )}
    </>
  );
}
