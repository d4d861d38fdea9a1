import { toByteArray } from "base64-js";

import type { ImageConverter } from "../lib/imaging/imageConverter";
import type { Size } from "../lib/imaging/size";
import type { BrowserFileStore } from "./browserFileStore";

export function createCanvasContext({
  width,
  height,
}: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement("canvas"), {
    width,
    height,
  });
  return canvas.getContext("2d", { willReadFrequently: true })!;
}

/** Synchronous, because `toBlob` waits for idle time that the viewfinder does not leave. */
export function encodeJpeg(
  { canvas }: CanvasRenderingContext2D,
  quality: number,
): Blob {
  const [, base64] = canvas.toDataURL("image/jpeg", quality).split(",");
  return new Blob([new Uint8Array(toByteArray(base64))], {
    type: "image/jpeg",
  });
}

export async function loadBitmap(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await (await fetch(uri)).blob());
}

export function createBrowserImageConverter(
  fileStore: BrowserFileStore,
): ImageConverter {
  return {
    async convertImage(sourceUri) {
      const bitmap = await loadBitmap(sourceUri);
      const { width, height } = bitmap;
      const context = createCanvasContext({ width, height });
      context.drawImage(bitmap, 0, 0);
      bitmap.close();
      return {
        uri: fileStore.createTemporaryFile(encodeJpeg(context, 1)),
        width,
        height,
      };
    },
  };
}
