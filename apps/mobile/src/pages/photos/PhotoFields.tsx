import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import { useFormikContext } from "formik";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../components/Chip";
import { FormNodeField, FormTextField } from "../../components/form/fields";
import { Row } from "../../components/Row";
import type { PhotoFormValues } from "./photoDetails";
import { isInGallery, listPhotoNodes, sortNewestFirst } from "./photoLists";

const RECENT_TAG_COUNT = 3;

/** The caption, node and equipment tag of a form with PhotoFormValues. */
export function PhotoFields({ snapshot }: { snapshot: StudySnapshot }): ReactNode {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<PhotoFormValues>();
  const { study, photos } = snapshot;
  const nodes = useMemo(() => listPhotoNodes(study.nodes, photos), [study.nodes, photos]);
  // Offered but never preselected: a tag carried over unseen would mislabel the evidence.
  const recentTags = useMemo(() => {
    const nodePhotos = photos.filter((photo) => values.node === null || photo.node === values.node);
    const tags = sortNewestFirst(nodePhotos.filter(isInGallery)).flatMap(
      ({ equipmentTag }) => equipmentTag ?? [],
    );
    return [...new Set(tags)].slice(0, RECENT_TAG_COUNT);
  }, [photos, values.node]);

  return (
    <>
      <FormTextField
        name="caption"
        label={t("photos.fields.caption")}
        placeholder={t("photos.fields.captionPlaceholder")}
        isOptional
      />
      <FormNodeField name="node" nodes={nodes} />
      <FormTextField
        name="equipmentTag"
        label={t("photos.fields.equipmentTag")}
        placeholder={t("photos.fields.equipmentTagPlaceholder")}
        icon="Tag"
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
      {recentTags.length > 0 && (
        <Row isWrapping>
          {recentTags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              accessibilityLabel={t("photos.fields.useTag", { tag })}
              isSelected={tag === values.equipmentTag}
              onPress={() => void setFieldValue("equipmentTag", tag)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
