import { PNG } from "pngjs/browser";

const RGB_COLOR_TYPE = 2;

/** Composites a PNG over white. The result is temporary, so it is not compressed. */
export async function flattenPng(bytes: Uint8Array): Promise<Uint8Array> {
  const image = await new Promise<PNG>((resolve, reject) => {
    // The parser copies any Uint8Array into its own Buffer.
    new PNG().parse(bytes as Parameters<PNG["parse"]>[0], (error, parsedImage) =>
      error ? reject(error) : resolve(parsedImage),
    );
  });
  return PNG.sync.write(image, {
    colorType: RGB_COLOR_TYPE,
    bgColor: { red: 255, green: 255, blue: 255 },
    filterType: 0,
    deflateLevel: 0,
    deflateStrategy: 0,
  });
}
