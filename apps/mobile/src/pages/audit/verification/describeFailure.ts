import type { VerificationFailure } from "@hazroom/audit-log/failures";
import { i18n } from "../../../i18n/i18n";
import { getRecordName } from "../events/describeEvent";
import { listFieldLabels } from "../events/recordFields";

export function getFailureTitle(failures: readonly VerificationFailure[]): string {
  const sequence = failures.find((failure) => failure.sequence !== undefined)?.sequence;
  return sequence === undefined
    ? i18n.t("audit.verification.failed")
    : i18n.t("audit.verification.failedAt", { sequence });
}

export function describeFailure(failure: VerificationFailure): string {
  const {
    code,
    sequence = 0,
    toSequence = 0,
    entryName = "",
    recordType = "",
    recordNumber,
  } = failure;
  const record = getRecordName(recordType, recordNumber);
  const sentence = i18n.t(`audit.failures.${code}`, { sequence, toSequence, entryName, record });
  const fields = listFieldLabels(failure.fields ?? []).join(", ");
  return fields === "" ? sentence : `${sentence} ${i18n.t("audit.differingFields", { fields })}`;
}
