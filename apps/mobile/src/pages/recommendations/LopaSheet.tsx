import { TEXT_LIMITS } from "@hazroom/domain/limits";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { FormSwitch, FormTextField } from "../../components/form/fields";
import { FormSheet } from "../../components/form/FormSheet";
import { createOptionalTextSchema, toNullableText } from "../../components/form/validation";
import { useEditRecommendation, type RecommendationSheetProps } from "./useEditRecommendation";

export function LopaSheet({ recommendation, onClose }: RecommendationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { shown, saveChanges } = useEditRecommendation(recommendation);

  return (
    <FormSheet
      title={t("recommendations.lopa.title")}
      subtitle={t("recommendations.lopa.hint")}
      submitLabel={t("recommendations.lopa.save")}
      submitIcon="TickCircle"
      draftKey={`recommendation.lopa:${shown.id}`}
      initialValues={{ isLopaReferral: true, lopaReference: shown.lopaReference ?? "" }}
      validationSchema={object({ lopaReference: createOptionalTextSchema(TEXT_LIMITS.short) })}
      onSubmit={({ isLopaReferral, lopaReference }) =>
        saveChanges({
          isLopaReferral,
          lopaReference: isLopaReferral ? toNullableText(lopaReference) : null,
        })
      }
      onClose={onClose}
    >
      {({ values }) => (
        <>
          {shown.isLopaReferral && (
            <FormSwitch name="isLopaReferral" label={t("recommendations.lopa.badge")} />
          )}
          <FormTextField
            name="lopaReference"
            label={t("recommendations.lopa.reference")}
            hint={t("recommendations.lopa.referenceHint")}
            autoCapitalize="characters"
            autoCorrect={false}
            isDisabled={!values.isLopaReferral}
            isOptional
            submitsOnEnter
          />
        </>
      )}
    </FormSheet>
  );
}
