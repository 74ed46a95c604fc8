import type { Session } from "@hazroom/domain/schemas/session";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ReasonDialog } from "../../components/ReasonDialog";
import { useEnqueueMutation } from "../../hooks/useEnqueueMutation";

type CancelSessionDialogProps = { session: Session; onClose: () => void };

export function CancelSessionDialog({ session, onClose }: CancelSessionDialogProps): ReactNode {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation(session.studyId);
  return (
    <ReasonDialog
      title={t("sessions.cancel.title")}
      message={t("sessions.cancel.message")}
      confirmLabel={t("sessions.cancel.action")}
      cancelLabel={t("sessions.cancel.keep")}
      requiredMessage={t("sessions.cancel.reasonRequired")}
      presets={[
        t("sessions.cancel.mistake"),
        t("sessions.cancel.duplicate"),
        t("sessions.cancel.postponed"),
      ]}
      draftKey={`session.cancel:${session.id}`}
      isDestructive
      onConfirm={(reason) =>
        enqueueMutation({ type: "session.cancel", data: { sessionId: session.id, reason } })
      }
      onClose={onClose}
    />
  );
}
