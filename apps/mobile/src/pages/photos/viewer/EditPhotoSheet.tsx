import { createUpdateData } from "@hazroom/domain/mutations/updateData";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { Photo } from "@hazroom/domain/schemas/photo";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet } from "../../../components/form/FormSheet";
import { useEnqueueMutation } from "../../../hooks/useEnqueueMutation";
import { PHOTO_FORM_SCHEMA, toPhotoDetails, type PhotoFormValues } from "../photoDetails";
import { PhotoFields } from "../PhotoFields";

type EditPhotoSheetProps = { snapshot: StudySnapshot; photo: Photo; onClose: () => void };

export function EditPhotoSheet({ snapshot, photo, onClose }: EditPhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation(photo.studyId);
  const { id, caption, node, equipmentTag } = photo;

  async function saveDetails(values: PhotoFormValues, shownValues: PhotoFormValues): Promise<void> {
    const data = createUpdateData({ id, ...toPhotoDetails(shownValues) }, toPhotoDetails(values));
    if (data !== null) await enqueueMutation({ type: "photo.update", data });
  }

  return (
    <FormSheet
      title={t("photos.edit.title")}
      submitLabel={t("common.save")}
      submitIcon="TickCircle"
      draftKey={`photo.update:${id}`}
      initialValues={{ caption: caption ?? "", node, equipmentTag: equipmentTag ?? "" }}
      validationSchema={PHOTO_FORM_SCHEMA}
      onSubmit={saveDetails}
      onClose={onClose}
    >
      <PhotoFields snapshot={snapshot} />
    </FormSheet>
  );
}
