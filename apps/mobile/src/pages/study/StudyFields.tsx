import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField } from "../../components/form/fields";

/** The fields of `StudyFormValues`. */
export function StudyFields({ autoFocus }: { autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        name="title"
        label={t("study.fields.title")}
        placeholder={t("study.fields.titlePlaceholder")}
        autoFocus={autoFocus}
      />
      <FormTextField name="facility" label={t("study.fields.facility")} isOptional />
      <FormTextField
        name="nodes"
        label={t("study.fields.nodes")}
        hint={t("study.fields.nodesHint")}
        autoCorrect={false}
        isMultiline
        isOptional
      />
      <FormTextField
        name="scope"
        label={t("study.fields.scope")}
        placeholder={t("study.fields.scopeHint")}
        isMultiline
        isOptional
      />
    </>
  );
}
