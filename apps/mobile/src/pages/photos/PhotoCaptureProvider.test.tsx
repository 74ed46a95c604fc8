import { configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import { openSettings } from "expo-linking";
import sharp from "sharp";
import { createCacheFile } from "../../../test/photos/nativeFiles";
import { createTestDependencies } from "../../../test/sync/testDependencies";
import { createApiClient } from "../../api/apiClient";
import { AppProviders } from "../../AppProviders";
import type { AppDependencies } from "../../domain/AppDependencies";
import { createNativeAdapters } from "../../infrastructure/native/createNativeAdapters";
import { NavigationRoot } from "../../routes/NavigationRoot";
import { PhotoCaptureProvider } from "./PhotoCaptureProvider";
import { StudyCameraButton } from "./StudyCameraButton";

const mockStudyQuery = {
  data: { study: { workspaceId: "workspace", status: "active", nodes: [] }, photos: [] },
};
jest.mock("react-native-webview", () => ({}));
jest.mock("../../hooks/useStudy", () => ({ useStudy: () => mockStudyQuery }));
jest.mock("axios", () => ({
  create: () => ({ request: () => Promise.reject(new Error("Network request failed")) }),
}));
jest.mock("expo-linking", () => ({
  createURL: () => "hazroom://",
  openSettings: jest.fn(async () => {}),
}));
jest.mock("expo-image-manipulator", () => require("../../../test/photos/fakeImageManipulator"));
jest.mock("expo-crypto", () => require("../../../test/photos/fakeCrypto"));
jest.mock("expo-image-picker");

configure({ asyncUtilTimeout: 30_000 });

const picker = jest.mocked(ImagePicker);

async function createPickerResult(): Promise<ImagePicker.ImagePickerResult> {
  const size = { width: 40, height: 30 };
  const image = sharp({ create: { ...size, channels: 3, background: "teal" } }).jpeg();
  const { uri } = createCacheFile("picked.jpeg", await image.toBuffer());
  return { canceled: false, assets: [{ uri, ...size }] };
}

/** An offline device with the native photo adapters. */
async function createDevice(isCameraGranted: boolean) {
  const permission = { granted: isCameraGranted } as ImagePicker.PermissionResponse;
  picker.requestCameraPermissionsAsync.mockResolvedValue(permission);
  const { fileStore, imageCache, imageProcessor, photoPicker, photoUploader } =
    createNativeAdapters();
  const dependencies = {
    ...createTestDependencies({ apiClient: createApiClient("https://hazroom.example") }),
    fileStore,
    imageCache,
    imageProcessor,
    photoPicker,
    photoUploader,
  } as AppDependencies;
  const { storage, generateId } = dependencies;
  const user = { id: generateId(), displayName: "Amara Okonkwo" };
  await storage.setItems([
    ["auth", JSON.stringify({ user, workspaceId: "workspace" })],
    ["token", JSON.stringify({ userId: user.id, token: "token" })],
  ]);

  return {
    startApp: () =>
      render(
        <AppProviders dependencies={dependencies} onError={console.error}>
          <NavigationRoot onReady={() => {}}>
            <PhotoCaptureProvider studyId="study">
              <StudyCameraButton studyId="study" />
            </PhotoCaptureProvider>
          </NavigationRoot>
        </AppProviders>,
      ),
    expectQueuedPhoto: (photo: object) =>
      waitFor(async () => {
        const texts = await storage.getItems(await storage.getKeys("outbox"));
        const items = texts.map((text) => JSON.parse(text!)).filter(({ kind }) => kind === "photo");
        expect(items).toMatchObject([{ photo: { studyId: "study", width: 40, ...photo } }]);
      }),
  };
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

it("explains a denied camera permission, and offers Settings and the library", async () => {
  const { startApp, expectQueuedPhoto } = await createDevice(false);
  picker.launchImageLibraryAsync.mockImplementation(createPickerResult);
  startApp();

  await pressButton("Open camera");
  await screen.findByText("Hazroom uses the camera to photograph equipment on a walkdown.");
  await pressButton("Open Settings");
  expect(openSettings).toHaveBeenCalledTimes(1);

  await pressButton("Open camera");
  await pressButton("Use library");
  await pressButton("Save photo");
  await expectQueuedPhoto({ captureSource: "library" });
});

it("offers the photo after the app was terminated behind the camera", async () => {
  const { startApp, expectQueuedPhoto } = await createDevice(true);
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  const { unmount } = startApp();
  await pressButton("Open camera");
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());

  unmount();
  picker.getPendingResultAsync.mockImplementationOnce(createPickerResult);
  startApp();

  await screen.findByText("You added this photo earlier and haven’t saved it yet.");
  await pressButton("Save photo");
  await expectQueuedPhoto({ captureSource: "camera", isCaptureTimeKnown: true });
});
