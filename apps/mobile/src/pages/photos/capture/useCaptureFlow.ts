import type { CaptureSource } from "@hazroom/domain/schemas/photo";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/toast";
import { CameraPermissionError } from "../../../domain/PhotoPicker";
import { capturePhotos, type ImportProgress } from "./capturePhotos";
import type { CaptureServices } from "./CaptureServices";
import type { PhotoDraft } from "./photoDrafts";
import { replacePhotoDraft } from "./resolveDraft";

/** `recovery` and `review` both show the study's drafts, if it has any. */
type CaptureStep =
  | { name: "recovery" | "review" | "dismissed" | "permission" }
  | { name: "import"; progress: ImportProgress };

type CaptureFlow = {
  step: CaptureStep;
  setStep: (step: CaptureStep) => void;
  startCapture: (captureSource: CaptureSource, replacedDraft?: PhotoDraft) => Promise<void>;
};

export function useCaptureFlow(services: CaptureServices, studyId: string): CaptureFlow {
  const { t } = useTranslation();
  const [step, setStep] = useState<CaptureStep>({ name: "recovery" });

  const startCapture = useCallback(
    async (captureSource: CaptureSource, replacedDraft?: PhotoDraft) => {
      let hasImported = false;
      try {
        const [draft] = await capturePhotos(services, { studyId, captureSource }, (progress) => {
          hasImported = true;
          setStep({ name: "import", progress });
        });
        if (draft && replacedDraft) await replacePhotoDraft(services, replacedDraft, draft);
      } catch (error) {
        if (error instanceof CameraPermissionError) return setStep({ name: "permission" });
        services.reportError(error);
        showToast({
          tone: "error",
          title: t(`photos.capture.${captureSource}Failed`),
          message: t(`photos.capture.${captureSource}FailedMessage`),
        });
      }
      if (hasImported) setStep({ name: "review" });
    },
    [services, studyId, t],
  );

  return { step, setStep, startCapture };
}
