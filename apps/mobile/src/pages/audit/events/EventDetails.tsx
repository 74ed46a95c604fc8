import { formatFingerprint } from "@hazroom/audit-log/bytes";
import type { AuditEvent } from "@hazroom/audit-log/event";
import moment from "moment";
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

/** Lists the reason, unless the record holds it too, and an actor that is not a person. */
function listCircumstances({ payload: { actorType, reason, record } }: AuditEvent): FieldValue[] {
  const values: FieldValue[] = [];
  if (reason && !Object.values(record).includes(reason)) {
    values.push({ label: i18n.t("common.reason"), value: reason, isWide: true });
  }
  if (actorType !== "user") {
    const value = i18n.t(`audit.events.actorTypes.${actorType}`);
    values.push({ label: i18n.t("audit.events.actorType"), value });
  }
  return values;
}

function createTimeValue(name: "deviceTime" | "recorded", timestamp: string): FieldValue {
  const zone = moment(timestamp).format("[UTC]Z").replace("+00:00", "");
  return { label: i18n.t(`audit.events.${name}`, { zone }), value: formatExactTime(timestamp) };
}

function listEnvelopeValues(event: AuditEvent): FieldValue[] {
  const values = [createTimeValue("recorded", event.at)];
  const deviceTime = findDeviceTime(event);
  if (deviceTime) values.unshift(createTimeValue("deviceTime", deviceTime));
  const leafHash = computeLeafHash(event);
  if (!leafHash) return values;
  const fingerprint = formatFingerprint(leafHash.subarray(0, FINGERPRINT_BYTE_COUNT));
  return [...values, { label: i18n.t("audit.events.fingerprint"), value: fingerprint }];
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
  const values = [...listFieldValues(record, findLabel, fields), ...listCircumstances(event)];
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
      {values.length > 0 && (
        <>
          <ValueGrid values={values} />
          <Divider />
        </>
      )}
      <ValueGrid values={envelopeValues}>{log && <EventCheck log={log} event={event} />}</ValueGrid>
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
