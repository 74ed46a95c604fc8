import { useMemo, type ReactNode } from "react";
import { useAppSelector } from "../../redux/hooks";
import { CameraPermissionDialog } from "./capture/CameraPermissionDialog";
import { ImportFailureDialog } from "./capture/ImportFailures";
import { ImportProgressDialog } from "./capture/ImportProgressDialog";
import { NewPhotoSheet } from "./capture/NewPhotoSheet";
import { DRAFT_KEYS, type ImportFailure } from "./capture/photoDrafts";
import { useCaptureFlow } from "./capture/useCaptureFlow";
import { useCaptureServices } from "./capture/useCaptureServices";
import { usePhotoDrafts } from "./capture/usePhotoDrafts";
import { PhotoCaptureContext, type PhotoCapture } from "./usePhotoCapture";

type PhotoCaptureProviderProps = { studyId: string; children: ReactNode };

/** Lets any tab of a study take a photo, and shows the dialogs that follow. */
export function PhotoCaptureProvider({ studyId, children }: PhotoCaptureProviderProps): ReactNode {
  const services = useCaptureServices();
  const { step, setStep, startCapture } = useCaptureFlow(services, studyId);
  const [draft, ...laterDrafts] = usePhotoDrafts([studyId]);
  const failuresKey = DRAFT_KEYS.failures(studyId);
  const failures = useAppSelector(
    ({ drafts }) => drafts[failuresKey] as ImportFailure[] | undefined,
  );

  const isDismissed = step.name === "dismissed";
  const photoCapture = useMemo<PhotoCapture>(
    () => ({
      takePhoto: () => void startCapture("camera"),
      chooseFromLibrary: () => void startCapture("library"),
      isDismissed,
      reviewDrafts: () => setStep({ name: "review" }),
    }),
    [startCapture, isDismissed, setStep],
  );

  const dismissDialog = (): void => setStep({ name: "dismissed" });
  const clearFailures = (): void => void services.removeDraft(failuresKey);

  function renderDialog(): ReactNode {
    if (isDismissed) return null;
    if (step.name === "import") return <ImportProgressDialog {...step.progress} />;
    if (step.name === "permission") {
      return (
        <CameraPermissionDialog
          onUseLibrary={photoCapture.chooseFromLibrary}
          onClose={dismissDialog}
        />
      );
    }
    if (draft === undefined) {
      return failures && <ImportFailureDialog failures={failures} onClose={clearFailures} />;
    }
    return (
      <NewPhotoSheet
        draft={draft}
        laterDrafts={laterDrafts}
        failures={failures}
        isRecovered={step.name === "recovery"}
        onResolve={clearFailures}
        onTakePhoto={(replacedDraft) => void startCapture("camera", replacedDraft)}
        onClose={dismissDialog}
      />
    );
  }

  return (
    <PhotoCaptureContext value={photoCapture}>
      {children}
      {renderDialog()}
    </PhotoCaptureContext>
  );
}
