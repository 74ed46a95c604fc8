/** `uri` is the address of the picker's temporary copy. */
export type PickedImageReference = { uri: string; fileName: string };

export type PickedImage = PickedImageReference & {
  /** True if the file is older than the request, as when a browser has no camera to open. */
  isExistingFile?: boolean;
  /** Returns the capture time in the file's own metadata, or null if it has none. */
  readCaptureTime: () => Promise<string | null>;
  /** Deletes the picker's copy, which still has its location and other metadata. */
  release: () => void;
};

export type PhotoPicker = {
  /** Returns no image if the user cancels. Throws CameraPermissionError. */
  takePhoto: () => Promise<PickedImage[]>;
  chooseFromLibrary: () => Promise<PickedImage[]>;
  /** Returns, once, what was picked while the operating system had terminated the app. */
  getPendingImages: () => Promise<PickedImage[]>;
  /** Returns an image that was picked before a restart, or null if its copy did not survive. */
  reopenImage: (reference: PickedImageReference) => PickedImage | null;
};

export class CameraPermissionError extends Error {
  constructor() {
    super("The camera permission is not granted");
    this.name = "CameraPermissionError";
  }
}
