import { randomUUID } from "node:crypto";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import sharp, { type Sharp } from "sharp";

// Models what expo-image-manipulator's Swift and Kotlin sources do, on real pixels.

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

/** The native objects that have not been released. */
export const liveObjects = new Set<object>();
export const resizeRatios: number[] = [];

class SharedObject {
  constructor() {
    liveObjects.add(this);
  }

  assertLive() {
    if (!liveObjects.has(this)) throw new Error("The shared object was already released");
  }

  release() {
    liveObjects.delete(this);
  }
}

type Bitmap = Awaited<ReturnType<typeof renderBitmap>>;

function renderBitmap(image: Sharp) {
  return image.raw().toBuffer({ resolveWithObject: true });
}

function openBitmap({ data, info: { width, height, channels } }: Bitmap): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

class ImageRef extends SharedObject {
  constructor(readonly bitmap: Bitmap) {
    super();
  }

  get width() {
    this.assertLive();
    return this.bitmap.info.width;
  }

  get height() {
    this.assertLive();
    return this.bitmap.info.height;
  }

  async saveAsync({ format, compress = 1 }: { format: string; compress?: number }) {
    this.assertLive();
    const image = openBitmap(this.bitmap);
    // UIImage.jpegData draws on white; Bitmap.compress drops the alpha of premultiplied pixels.
    const background = Platform.OS === "ios" ? "white" : "black";
    const quality = Math.round(compress * 100);
    const output =
      format === SaveFormat.PNG
        ? image.png()
        : image.flatten({ background }).jpeg({ quality, chromaSubsampling: "4:4:4" });
    const file = new File(Paths.cache, `${randomUUID()}.${format}`);
    file.write(await output.toBuffer());
    return { uri: file.uri };
  }
}

class Context extends SharedObject {
  private readonly sizes: { width: number; height: number }[] = [];

  constructor(private readonly source: string | ImageRef) {
    super();
    if (source instanceof ImageRef) source.assertLive();
  }

  resize(size: { width: number; height: number }) {
    this.sizes.push(size);
    return this;
  }

  async renderAsync() {
    let bitmap =
      this.source instanceof ImageRef
        ? this.source.bitmap
        : await renderBitmap(sharp(Buffer.from(await new File(this.source).bytes())).autoOrient());
    for (const size of this.sizes) {
      resizeRatios.push(bitmap.info.width / size.width);
      bitmap = await renderBitmap(openBitmap(bitmap).resize({ ...size, fit: "fill" }));
    }
    this.assertLive();
    return new ImageRef(bitmap);
  }
}

export const ImageManipulator = { manipulate: (source: string | ImageRef) => new Context(source) };
