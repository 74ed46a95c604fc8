import { useField } from "formik";
import moment from "moment";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "../../components/Column";
import { FormChipGroup, FormDateField } from "../../components/form/fields";
import { useToday } from "../../hooks/useToday";
import { formatLongDate } from "../../i18n/formatDate";

/** The form field `dueDate`, with common periods one tap away. */
export function DueDateField(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [{ value }] = useField<string | null>("dueDate");
  const getDateAfter = (count: number, unit: "weeks" | "months"): string =>
    moment(today).add(count, unit).format(moment.HTML5_FMT.DATE);

  /** Spells the date out, because a browser's numeric order may not be the reader's. */
  function getHint(): string | undefined {
    if (value === null) return undefined;
    const date = formatLongDate(value);
    return value < today ? t("recommendations.dueDate.past", { date }) : date;
  }

  return (
    <Column gap={8}>
      <FormDateField
        name="dueDate"
        label={t("recommendations.dueDate.label")}
        hint={getHint()}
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
