import { createContext, use } from "react";

export type PhotoCapture = {
  takePhoto: () => void;
  chooseFromLibrary: () => void;
  /** Reopens the sheet for drafts that were left unsaved. */
  reviewDrafts: () => void;
};

export const PhotoCaptureContext = createContext<PhotoCapture | null>(null);

export function usePhotoCapture(): PhotoCapture {
  const photoCapture = use(PhotoCaptureContext);
  if (photoCapture === null) throw new Error("usePhotoCapture requires a PhotoCaptureProvider");
  return photoCapture;
}
