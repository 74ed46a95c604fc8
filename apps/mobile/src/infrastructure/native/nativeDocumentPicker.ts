import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { DocumentPicker } from "../../domain/DocumentPicker";
import { uploadNativeFile } from "./nativePhotoUploader";

export function createNativeDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      // Android's providers disagree on a CSV file's media type, so a filter would hide valid files.
      // The server recognises the format by content.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const [asset] = assets ?? [];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        name: asset.name,
        byteCount: file.size,
        readBytes(offset, byteCount) {
          const handle = file.open();
          try {
            handle.offset = offset;
            return Promise.resolve(handle.readBytes(byteCount));
          } finally {
            handle.close();
          }
        },
        upload: (request) => uploadNativeFile(file, "application/octet-stream", request),
      };
    },
  };
}
