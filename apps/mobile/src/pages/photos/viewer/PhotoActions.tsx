import { hasPermission } from "@hazroom/domain/permissions";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { Photo } from "@hazroom/domain/schemas/photo";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionMenu } from "../../../components/ActionMenu";
import { Button } from "../../../components/Button";
import { Hint } from "../../../components/Hint";
import { Row } from "../../../components/Row";
import { usePrincipal } from "../../../hooks/usePrincipal";
import { isInGallery } from "../photoLists";
import { EditPhotoSheet } from "./EditPhotoSheet";
import { RemovePhotoDialog } from "./RemovePhotoDialog";

export type PhotoActionsProps = {
  snapshot: StudySnapshot;
  photo: Photo;
  /** Called when the user has withdrawn or redacted the photo. */
  onRemove: () => void;
};

export function PhotoActions({ snapshot, photo, onRemove }: PhotoActionsProps): ReactNode {
  const { t } = useTranslation();
  const principal = usePrincipal(snapshot);
  const [action, setAction] = useState<"edit" | "withdraw" | "redact" | null>(null);

  // The server would refuse a change to a photo whose upload has failed.
  const isCorrectable =
    snapshot.study.status === "active" && isInGallery(photo) && photo.uploadState !== "failed";
  const canCorrect = isCorrectable && hasPermission(principal, "photo.correct", photo);
  const isRedactable = photo.number !== null && photo.redactReason === null;
  const canRedact = isRedactable && hasPermission(principal, "photo.redact");
  const dialogProps = { snapshot, photo, onClose: () => setAction(null) };
  const redactItem = {
    label: t("photos.redact.action"),
    icon: "EyeSlash",
    onPress: () => setAction("redact"),
  } as const;

  return (
    <>
      {canCorrect && (
        <Row>
          <Button
            label={t("photos.edit.action")}
            icon="Edit2"
            variant="tonal"
            isFlexible
            onPress={() => setAction("edit")}
          />
          <ActionMenu
            label={t("photos.viewer.actions")}
            variant="tonal"
            items={[
              {
                label: t("photos.withdraw.action"),
                icon: "Archive",
                onPress: () => setAction("withdraw"),
              },
              canRedact && { ...redactItem, isDestructive: true },
            ]}
          />
        </Row>
      )}
      {!canCorrect && canRedact && <Button {...redactItem} variant="tonal" />}
      {isCorrectable && !canCorrect && <Hint icon="Lock" message={t("photos.whoMayCorrect")} />}
      {isRedactable && !canRedact && <Hint icon="Lock" message={t("photos.whoMayRedact")} />}
      {action === "edit" && <EditPhotoSheet {...dialogProps} />}
      {(action === "withdraw" || action === "redact") && (
        <RemovePhotoDialog {...dialogProps} action={action} onRemove={onRemove} />
      )}
    </>
  );
}
