import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "../../../components/Chip";
import { FormDateField } from "../../../components/form/fields";
import { FormError } from "../../../components/form/FormError";
import { FormSheet } from "../../../components/form/FormSheet";
import { formatShortDate } from "../../../i18n/formatDate";
import { i18n } from "../../../i18n/i18n";
import type { DateRange } from "./eventFilter";

type DateRangeChipProps = {
  range: DateRange;
  onChange: (range: DateRange) => void;
  variant: "inset" | "surface";
};

function formatRange({ fromDate, toDate }: DateRange): string {
  const from = fromDate && formatShortDate(fromDate);
  const to = toDate && formatShortDate(toDate);
  if (from && to) return from === to ? from : i18n.t("audit.timeline.range", { from, to });
  if (from) return i18n.t("audit.timeline.rangeFrom", { from });
  return to ? i18n.t("audit.timeline.rangeTo", { to }) : i18n.t("audit.timeline.anyDate");
}

export function DateRangeChip({ range, onChange, variant }: DateRangeChipProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { fromDate, toDate } = range;
  const label = formatRange(range);

  function applyRange(values: DateRange): void {
    if (values.fromDate && values.toDate && values.toDate < values.fromDate) {
      throw new FormError(t("audit.timeline.rangeInvalid"), "toDate");
    }
    onChange(values);
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${t("audit.timeline.dates")}: ${label}`}
        trailingIcon="ArrowDown2"
        variant={variant}
        isSelected={Boolean(fromDate ?? toDate)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FormSheet
          title={t("audit.timeline.dates")}
          submitLabel={t("audit.timeline.applyDates")}
          draftKey={null}
          initialValues={{ fromDate, toDate }}
          onSubmit={applyRange}
          onClose={() => setIsOpen(false)}
        >
          <FormDateField name="fromDate" label={t("audit.timeline.fromDate")} isOptional />
          <FormDateField name="toDate" label={t("audit.timeline.toDate")} isOptional />
        </FormSheet>
      )}
    </>
  );
}
