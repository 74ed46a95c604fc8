import { useField } from "formik";
import moment from "moment";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "../../components/Column";
import { FormChipGroup, FormDateField } from "../../components/form/fields";
import { useToday } from "../../hooks/useToday";

/** The form field `dueDate`, with common periods one tap away. */
export function DueDateField(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [{ value }] = useField<string | null>("dueDate");
  const getDateAfter = (count: number, unit: "weeks" | "months"): string =>
    moment(today).add(count, unit).format(moment.HTML5_FMT.DATE);

  return (
    <Column gap={8}>
      <FormDateField
        name="dueDate"
        label={t("recommendations.dueDate.label")}
        hint={value !== null && value < today ? t("recommendations.dueDate.past") : undefined}
        isOptional
      />
      <FormChipGroup
        name="dueDate"
        label={t("recommendations.dueDate.presets")}
        isLabelHidden
        options={[
          {
            value: getDateAfter(2, "weeks"),
            label: t("recommendations.dueDate.inWeeks", { count: 2 }),
          },
          ...[1, 3].map((count) => ({
            value: getDateAfter(count, "months"),
            label: t("recommendations.dueDate.inMonths", { count }),
          })),
        ]}
      />
    </Column>
  );
}
