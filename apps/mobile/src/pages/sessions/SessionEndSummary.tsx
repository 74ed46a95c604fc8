import type { Session } from "@hazroom/domain/schemas/session";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LabeledValue } from "../../components/LabeledValue";
import { Notice } from "../../components/Notice";
import { Row } from "../../components/Row";
import { StatusBadge } from "../../components/StatusBadge";

/** How a session that is no longer open ended. */
export function SessionEndSummary({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { cancelReason: reason, nodes } = session;
  const name = session.closedByName ?? "";

  if (reason !== null) {
    return (
      <Notice
        tone="neutral"
        icon="Forbidden2"
        title={t("sessions.register.canceledTitle", { name })}
        message={t("sessions.register.canceledMessage", { reason })}
      />
    );
  }
  return (
    <>
      <Notice
        tone="neutral"
        icon="Lock"
        title={t("sessions.register.lockedTitle")}
        message={t("sessions.register.lockedMessage", { name })}
      />
      {nodes.length > 0 && (
        <LabeledValue label={t("sessions.register.nodesCovered")}>
          <Row gap={6} isWrapping>
            {nodes.map((node) => (
              <StatusBadge key={node} label={node} icon="Hierarchy" />
            ))}
          </Row>
        </LabeledValue>
      )}
    </>
  );
}
