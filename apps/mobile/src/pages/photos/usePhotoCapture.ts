import { createContext, use } from "react";

export type PhotoCapture = {
  takePhoto: () => void;
  chooseFromLibrary: () => void;
  /** True while the user has dismissed the sheet, which may have left drafts unsaved. */
  isDismissed: boolean;
  reviewDrafts: () => void;
};

export const PhotoCaptureContext = createContext<PhotoCapture | null>(null);

export function usePhotoCapture(): PhotoCapture {
  const photoCapture = use(PhotoCaptureContext);
  if (photoCapture === null) throw new Error("usePhotoCapture requires a PhotoCaptureProvider");
  return photoCapture;
}
