import { TEXT_LIMITS } from "@hazroom/domain/limits";
import type { StudySnapshot } from "@hazroom/domain/schemas/changes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { FormTextField } from "../../../components/form/fields";
import { FormSheet } from "../../../components/form/FormSheet";
import { createTextSchema } from "../../../components/form/validation";
import { useCurrentUser } from "../../../hooks/useCurrentUser";
import { DiscrepancyNotice } from "../notices/DiscrepancyNotice";
import { OpenItemsCard } from "./OpenItemsCard";
import { useReadinessItems } from "./useReadinessItems";
import { useSignOffSubmission } from "./useSignOffSubmission";

type SignOffSheetProps = { snapshot: StudySnapshot; onClose: () => void };

export function SignOffSheet({ snapshot, onClose }: SignOffSheetProps): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const { reviewedSnapshot, submitSignOff } = useSignOffSubmission(snapshot);
  const openItems = useReadinessItems(reviewedSnapshot);

  return (
    <FormSheet<{ statement: string }>
      title={t("audit.signOff.sheetTitle")}
      subtitle={t("audit.signOff.sheetSubtitle", { sequence: reviewedSnapshot.sequence })}
      submitLabel={t("audit.signOff.submit", { name: displayName })}
      draftKey={`study.signOff:${snapshot.study.id}`}
      initialValues={{ statement: t("audit.signOff.defaultStatement") }}
      validationSchema={object({
        statement: createTextSchema(TEXT_LIMITS.long, t("audit.signOff.statementRequired")),
      })}
      onSubmit={({ statement }) => submitSignOff(statement)}
      onClose={onClose}
    >
      <FormTextField name="statement" label={t("audit.signOff.statement")} isMultiline />
      <DiscrepancyNotice discrepancies={reviewedSnapshot.discrepancies} />
      <OpenItemsCard items={openItems} />
    </FormSheet>
  );
}
