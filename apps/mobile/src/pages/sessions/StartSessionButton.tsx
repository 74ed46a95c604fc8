import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { showErrorToast } from "../../components/toast";
import { useDependencies } from "../../hooks/useDependencies";
import { useEnqueueMutation } from "../../hooks/useEnqueueMutation";

type StartSessionButtonProps = {
  studyId: string;
  date: string;
  onStarted: (sessionId: string) => void;
};

export function StartSessionButton({
  studyId,
  date,
  onStarted,
}: StartSessionButtonProps): ReactNode {
  const { t } = useTranslation();
  const { generateId } = useDependencies();
  const enqueueMutation = useEnqueueMutation(studyId);
  // One id for as long as the button is shown, so that a double tap starts one session.
  const [sessionId] = useState(generateId);

  function startSession(): void {
    enqueueMutation({ type: "session.start", data: { sessionId, date } }).then(
      () => onStarted(sessionId),
      showErrorToast,
    );
  }

  return (
    <Button
      label={t("sessions.start")}
      icon="Add"
      variant="primary"
      size="large"
      onPress={startSession}
    />
  );
}
