import { formatFingerprint } from "@hazroom/audit-log/bytes";
import type { AuditEvent } from "@hazroom/audit-log/event";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Divider } from "../../../components/Divider";
import { i18n } from "../../../i18n/i18n";
import { ChangeTable } from "./ChangeTable";
import { findDeviceTime } from "./describeEvent";
import { EventCheck } from "./EventCheck";
import type { EventContext } from "./EventContext";
import {
  type FieldValue,
  formatExactTime,
  listFieldChanges,
  listFieldValues,
} from "./recordFields";
import { ValueGrid } from "./ValueGrid";
import { computeLeafHash } from "./verifyEvent";

const FINGERPRINT_BYTE_COUNT = 6;

/** Set once, as a consequence of an action, so that their earlier value says nothing. */
const WRITE_ONCE_FIELD =
  /(ByName|At|Reason|^displayedDrawingId|^originalDueDate|^sha256|Sequence)$/;

function listEnvelopeValues(event: AuditEvent): FieldValue[] {
  const { actorType, reason, record } = event.payload;
  const deviceTime = findDeviceTime(event);
  const leafHash = computeLeafHash(event);
  const values = [
    ["common.reason", Object.values(record).includes(reason) ? null : reason],
    [
      "audit.events.actorType",
      actorType !== "user" && i18n.t(`audit.events.actorTypes.${actorType}`),
    ],
    ["audit.events.deviceTime", deviceTime && formatExactTime(deviceTime)],
    ["audit.events.recorded", formatExactTime(event.at)],
    [
      "audit.events.fingerprint",
      leafHash && formatFingerprint(leafHash.subarray(0, FINGERPRINT_BYTE_COUNT)),
    ],
  ] as const;
  return values.flatMap(([key, value]) => (value ? { label: i18n.t(key), value } : []));
}

export function EventDetails({
  event,
  context,
}: {
  event: AuditEvent;
  context: EventContext;
}): ReactNode {
  const { t } = useTranslation();
  const { findLabel, log, findRecordLink } = context;
  const { record, previousValues } = event.payload;
  const envelopeValues = useMemo(() => listEnvelopeValues(event), [event]);
  const fields = Object.keys(previousValues ?? {}).filter((field) => !WRITE_ONCE_FIELD.test(field));
  const changes = listFieldChanges(fields, previousValues ?? {}, record, findLabel);
  const link = findRecordLink?.(event);

  return (
    <Card variant="inset">
      {changes.length > 0 && (
        <>
          <ChangeTable
            changes={changes}
            beforeLabel={t("audit.events.before")}
            afterLabel={t("audit.events.after")}
          />
          <Divider />
        </>
      )}
      <ValueGrid values={[...listFieldValues(record, findLabel, fields), ...envelopeValues]}>
        {log && <EventCheck log={log} event={event} />}
      </ValueGrid>
      {link && (
        <Button
          label={t("audit.events.open", { label: link.label })}
          variant="outlined"
          trailingIcon="ArrowRight2"
          onPress={link.openRecord}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: "flex-start" } });
