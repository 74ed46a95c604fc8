export type PickedImage = {
  /** A temporary address, which does not survive a restart. */
  uri: string;
  fileName: string;
  /** The capture time in the file's own metadata, or null if it has none. */
  capturedAt: string | null;
  /** Deletes the picker's copy, which still has its location and other metadata. */
  release: () => void;
};

export type PhotoPicker = {
  /** Returns no image if the user cancels. Throws CameraPermissionError. */
  takePhoto: () => Promise<PickedImage[]>;
  chooseFromLibrary: () => Promise<PickedImage[]>;
  /** Returns, once, what was picked while the operating system had terminated the app. */
  getPendingImages: () => Promise<PickedImage[]>;
};

export class CameraPermissionError extends Error {
  constructor() {
    super("The camera permission is not granted");
    this.name = "CameraPermissionError";
  }
}
