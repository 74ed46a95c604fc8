import { TEXT_LIMITS } from "@hazroom/domain/limits";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField } from "../../components/form/fields";
import { createOptionalTextSchema, toNullableText } from "../../components/form/validation";
import { TileRow } from "../records/TileRow";

type AttendeeDetails<Value> = Record<"company" | "discipline" | "note", Value>;

export const ATTENDEE_DETAIL_SCHEMAS = {
  company: createOptionalTextSchema(TEXT_LIMITS.short),
  discipline: createOptionalTextSchema(TEXT_LIMITS.short),
  note: createOptionalTextSchema(TEXT_LIMITS.short),
};

export function parseAttendeeDetails(
  values: AttendeeDetails<string>,
): AttendeeDetails<string | null> {
  return {
    company: toNullableText(values.company),
    discipline: toNullableText(values.discipline),
    note: toNullableText(values.note),
  };
}

export function AttendeeDetailFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TileRow>
        <FormTextField
          name="company"
          label={t("sessions.attendee.company")}
          autoCapitalize="words"
          isOptional
          submitsOnEnter
        />
        <FormTextField
          name="discipline"
          label={t("sessions.attendee.discipline")}
          placeholder={t("sessions.attendee.disciplinePlaceholder")}
          isOptional
          submitsOnEnter
        />
      </TileRow>
      <FormTextField
        name="note"
        label={t("sessions.attendee.note")}
        placeholder={t("sessions.attendee.notePlaceholder")}
        isOptional
        submitsOnEnter
      />
    </>
  );
}
