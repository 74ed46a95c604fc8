import { File } from "expo-file-system";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from "expo-image-picker";
import {
  CameraPermissionError,
  type PhotoPicker,
  type PickedImage,
} from "../../domain/PhotoPicker";
import { deleteIfPresent } from "./nativeFileStore";

/**
 * With these options both platforms copy each chosen file without decoding it. Otherwise they
 * decode all of them before returning, and one unreadable file fails the whole selection.
 */
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ["images"],
  quality: 1,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

function toPickedImage({ uri, fileName }: Pick<ImagePickerAsset, "uri" | "fileName">): PickedImage {
  const file = new File(uri);
  return {
    uri,
    fileName: fileName ?? file.name,
    // The picker's own `exif` option omits the time zone offset on Android.
    async readCaptureTime() {
      const { readImageMetadata } = await import("../media/imageMetadata");
      return (await readImageMetadata(await file.arrayBuffer())).capturedAt;
    },
    release() {
      // For a file of unknown type, Android returns the user's original as a content: address.
      if (uri.startsWith("file:")) deleteIfPresent(file);
    },
  };
}

function toPickedImages(result: ImagePickerResult): PickedImage[] {
  return (result.assets ?? []).map(toPickedImage);
}

export function createNativePhotoPicker(): PhotoPicker {
  return {
    async takePhoto() {
      const { granted } = await requestCameraPermissionsAsync();
      if (!granted) throw new CameraPermissionError();
      return toPickedImages(await launchCameraAsync(PICKER_OPTIONS));
    },

    // The system's photo picker runs outside the app and needs no permission.
    chooseFromLibrary: async () =>
      toPickedImages(
        await launchImageLibraryAsync({
          ...PICKER_OPTIONS,
          allowsMultipleSelection: true,
          orderedSelection: true,
        }),
      ),

    async getPendingImages() {
      const result = await getPendingResultAsync();
      if (result === null) return [];
      if ("code" in result) throw new Error(`Image picker error ${result.code}: ${result.message}`);
      return toPickedImages(result);
    },

    reopenImage: (reference) => (new File(reference.uri).exists ? toPickedImage(reference) : null),
  };
}
