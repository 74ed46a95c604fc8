import { getDocumentAsync } from "expo-document-picker";
import type { DocumentPicker } from "../../domain/DocumentPicker";
import { uploadWebFile } from "./webPhotoUploader";

export function createWebDocumentPicker(): DocumentPicker {
  return {
    async pickDocument(extensions) {
      const { assets } = await getDocumentAsync({ type: [...extensions], base64: false });
      const [asset] = assets ?? [];
      if (!asset?.file) return null;
      URL.revokeObjectURL(asset.uri);

      const { file } = asset;
      // Reading once means that an import sends the bytes that its preview showed.
      let bytes: ArrayBuffer | undefined;
      return {
        name: file.name,
        byteCount: file.size,
        readBytes: async (offset, byteCount) =>
          new Uint8Array(await file.slice(offset, offset + byteCount).arrayBuffer()),
        async upload(request) {
          bytes ??= await file.arrayBuffer();
          return uploadWebFile(new File([bytes], file.name), request);
        },
      };
    },
  };
}
