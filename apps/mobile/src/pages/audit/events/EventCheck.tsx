import type { AuditEvent } from "@hazroom/audit-log/event";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "../../../components/Icon";
import { LabeledValue } from "../../../components/LabeledValue";
import { Row } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { useApiClient } from "../../../hooks/useApiClient";
import { useSigningKeys, useStudyCheckpoint } from "../../../hooks/useIntegrity";
import type { LogReference } from "../../../services/audit";
import { verifyEvent } from "./verifyEvent";

const APPEARANCE_BY_STATE = {
  verified: { icon: "ShieldTick", color: "success" },
  failed: { icon: "ShieldCross", color: "error" },
  key_unknown: { icon: "Key", color: "onSurfaceVariant" },
  checking: { icon: "ShieldSearch", color: "onSurfaceVariant" },
  unavailable: { icon: "ShieldSearch", color: "onSurfaceVariant" },
} as const;

export function EventCheck({ log, event }: { log: LogReference; event: AuditEvent }): ReactNode {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const { pinnedKeys } = useSigningKeys();
  const held = useStudyCheckpoint(log.id);
  const { data, isError } = useQuery({
    queryKey: ["auditEventCheck", event, pinnedKeys, held?.epoch],
    queryFn: () => verifyEvent(apiClient, log, event, { pinnedKeys, checkpoint: held?.checkpoint }),
  });
  const state = data ?? (isError ? "unavailable" : "checking");
  const { icon, color } = APPEARANCE_BY_STATE[state];

  return (
    <LabeledValue label={t("audit.events.check.label")}>
      <Row gap={4}>
        <Icon name={icon} size={16} color={color} isBold />
        <Text weight="semibold" color={color}>
          {t(`audit.events.check.${state}`)}
        </Text>
      </Row>
    </LabeledValue>
  );
}
