import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import { Platform } from "react-native";
import {
  UnreadableImageError,
  type ImageProcessor,
  type ImageSize,
} from "../../domain/ImageProcessor";
import { encodeWithinLimit, fitPhotoSize } from "../media/photoEncoding";
import { createTemporaryFile, deleteIfPresent } from "./nativeFileStore";

/** The extensions that Android's picker gives to the formats that can be transparent. */
const TRANSPARENT_FORMAT = /\.(png|gif|webp)$/i;

/** Both platforms apply the Exif orientation when they load a file. */
async function renderImage(source: string | ImageRef, sizes: ImageSize[] = []): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    for (const size of sizes) context.resize(size);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** A 48 megapixel bitmap takes 192 MB, so its reference must not wait for a JavaScript collection. */
async function consumeImage<Result>(
  image: ImageRef,
  readImage: (image: ImageRef) => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await readImage(image);
  } finally {
    image.release();
  }
}

/** Android scales bilinearly, which skips pixels below half size and breaks up fine lettering. */
function getResizeSteps(source: ImageSize): ImageSize[] {
  let step = fitPhotoSize(source);
  const steps = [step];
  while (Platform.OS === "android" && step.width * 2 < source.width) {
    step = { width: step.width * 2, height: step.height * 2 };
    steps.unshift(step);
  }
  return steps;
}

/** iOS encodes transparency as white. Android encodes it as black and offers no background. */
async function renderOnWhite(
  image: ImageRef,
  flattenPng: (bytes: Uint8Array) => Promise<Uint8Array>,
): Promise<ImageRef> {
  const transparentFile = new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
  const bytes = await transparentFile.bytes().finally(() => deleteIfPresent(transparentFile));
  const opaqueFile = createTemporaryFile(await flattenPng(bytes));
  return renderImage(opaqueFile.uri).finally(() => deleteIfPresent(opaqueFile));
}

export function createNativeImageProcessor(): ImageProcessor {
  return {
    async processImage(uri) {
      let image = await renderImage(uri).catch((cause: unknown) => {
        throw new UnreadableImageError(cause);
      });
      image = await consumeImage(image, (source) => renderImage(source, getResizeSteps(source)));
      if (Platform.OS === "android" && TRANSPARENT_FORMAT.test(uri)) {
        // Imported inside the platform test, which keeps the PNG codec out of the other bundles.
        const { flattenPng } = await import("./flattenPng");
        image = await consumeImage(image, (source) => renderOnWhite(source, flattenPng));
      }

      // The encoders receive only pixels, so none of the source's metadata reaches the JPEG.
      return consumeImage(image, async (source) => {
        const file = await encodeWithinLimit<File>(async (compress) => {
          const result = await source.saveAsync({ format: SaveFormat.JPEG, compress });
          return new File(result.uri);
        }, deleteIfPresent);
        return { uri: file.uri, width: source.width, height: source.height };
      });
    },

    measureImage: async (uri) =>
      consumeImage(await renderImage(uri), ({ width, height }) => ({ width, height })),
  };
}
