import * as ImagePicker from "expo-image-picker";
import sharp from "sharp";
import { createCacheFile } from "../../../test/photos/nativeFiles";
import { CameraPermissionError } from "../../domain/PhotoPicker";
import { createNativePhotoPicker } from "./nativePhotoPicker";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const library = jest.mocked(ImagePicker);
const photoPicker = createNativePhotoPicker();

function createResult(uri: string, fileName: string | null = null): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: [{ uri, fileName, width: 40, height: 30 }] };
}

function setCameraPermission(granted: boolean): void {
  library.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
  } as ImagePicker.PermissionResponse);
}

afterEach(() => jest.clearAllMocks());

it("does not open the camera without permission", async () => {
  setCameraPermission(false);

  await expect(photoPicker.takePhoto()).rejects.toThrow(CameraPermissionError);

  expect(library.launchCameraAsync).not.toHaveBeenCalled();
});

it("returns nothing when the camera is canceled", async () => {
  setCameraPermission(true);
  library.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.takePhoto()).toEqual([]);
});

it("can reopen the camera's file until it is released", async () => {
  const file = createCacheFile("camera.jpg", "image");
  const reference = { uri: file.uri, fileName: "camera.jpg" };
  setCameraPermission(true);
  library.launchCameraAsync.mockResolvedValue(createResult(file.uri));

  const [image] = await photoPicker.takePhoto();

  expect(image).toMatchObject(reference);
  expect(photoPicker.reopenImage(reference)).toMatchObject(reference);
  image!.release();
  expect(file.exists).toBe(false);
  expect(photoPicker.reopenImage(reference)).toBeNull();
});

it("asks the library for several undecoded originals, and reads their capture time", async () => {
  const bytes = await sharp({ create: { width: 40, height: 30, channels: 3, background: "teal" } })
    .withExif({ IFD2: { DateTimeOriginal: "2024:05:06 07:08:09", OffsetTimeOriginal: "-05:00" } })
    .jpeg()
    .toBuffer();
  const { uri } = createCacheFile("copy.jpg", bytes);
  library.launchImageLibraryAsync.mockResolvedValue(createResult(uri, "IMG_0042.JPG"));

  const [image] = await photoPicker.chooseFromLibrary();

  expect(library.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ["images"],
    quality: 1,
    preferredAssetRepresentationMode: "current",
    allowsMultipleSelection: true,
    orderedSelection: true,
  });
  expect(image!.fileName).toBe("IMG_0042.JPG");
  expect(await image!.readCaptureTime()).toBe("2024-05-06T12:08:09.000Z");
});

it("returns a result that arrived while the app was terminated", async () => {
  const { uri } = createCacheFile("pending.jpg", "image");
  library.getPendingResultAsync
    .mockResolvedValueOnce(createResult(uri))
    .mockResolvedValueOnce(null)
    .mockResolvedValueOnce({ code: "ERR_FAILED_TO_READ_FILE", message: "Failed to read a file" });

  expect(await photoPicker.getPendingImages()).toMatchObject([{ uri }]);
  expect(await photoPicker.getPendingImages()).toEqual([]);
  await expect(photoPicker.getPendingImages()).rejects.toThrow("ERR_FAILED_TO_READ_FILE");
});
