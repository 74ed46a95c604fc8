import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card";
import { Divider } from "../../../components/Divider";
import { StatusBadge } from "../../../components/StatusBadge";
import { ChangeTable } from "../events/ChangeTable";
import { getRecordName } from "../events/describeEvent";
import { type LabelLookup, listFieldChanges, listFieldValues } from "../events/recordFields";
import { ValueGrid } from "../events/ValueGrid";
import type { CopyDifference } from "./copyDifferences";

type CopyDifferenceCardProps = { difference: CopyDifference; findLabel: LabelLookup };

export function CopyDifferenceCard({ difference, findLabel }: CopyDifferenceCardProps): ReactNode {
  const { t } = useTranslation();
  const { recordType, record, serverRecord, fields } = difference;
  const badgeLabel = t(serverRecord ? "audit.copy.changed" : "audit.copy.missing");

  return (
    <Card
      variant="inset"
      title={getRecordName(recordType, record.number)}
      action={<StatusBadge tone="error" label={badgeLabel} />}
    >
      {serverRecord && (
        <>
          <ChangeTable
            changes={listFieldChanges(fields, record, serverRecord, findLabel)}
            beforeLabel={t("audit.copy.here")}
            afterLabel={t("audit.copy.server")}
          />
          <Divider />
        </>
      )}
      <ValueGrid values={listFieldValues(record, findLabel, serverRecord ? fields : [])} />
    </Card>
  );
}
