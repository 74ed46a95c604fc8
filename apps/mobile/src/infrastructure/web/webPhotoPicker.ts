import type { PhotoPicker, PickedImage } from "../../domain/PhotoPicker";

/** Allows for file systems that round modification times down. */
const FILE_TIME_TOLERANCE_MS = 60_000;

function toPickedImage(file: File, openedAt: number): PickedImage {
  const uri = URL.createObjectURL(file);
  return {
    uri,
    fileName: file.name,
    isExistingFile: file.lastModified < openedAt - FILE_TIME_TOLERANCE_MS,
    async readCaptureTime() {
      const { readImageMetadata } = await import("../media/imageMetadata");
      return (await readImageMetadata(await file.arrayBuffer())).capturedAt;
    },
    release: () => URL.revokeObjectURL(uri),
  };
}

/** expo-image-picker's browser version loads every chosen file at once to measure it. */
function openFileInput(attributes: Record<string, string>): Promise<PickedImage[]> {
  const openedAt = Date.now();
  const input = document.createElement("input");
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  input.type = "file";
  input.hidden = true;
  // Safari on iOS delivers no event to an input outside the document.
  document.body.append(input);

  return new Promise((resolve) => {
    function handleResult(): void {
      input.remove();
      resolve(Array.from(input.files ?? [], (file) => toPickedImage(file, openedAt)));
    }
    input.addEventListener("change", handleResult, { once: true });
    input.addEventListener("cancel", handleResult, { once: true });
    input.click();
  });
}

export function createWebPhotoPicker(): PhotoPicker {
  return {
    takePhoto: () => openFileInput({ accept: "image/*", capture: "environment" }),
    chooseFromLibrary: () => openFileInput({ accept: "image/*,.heic,.heif", multiple: "" }),
    getPendingImages: () => Promise.resolve([]),
    // A blob: address ends with its page.
    reopenImage: () => null,
  };
}
