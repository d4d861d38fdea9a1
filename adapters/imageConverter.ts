import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
} from "expo-image-manipulator";

import type { ImageConverter } from "../lib/imaging/imageConverter";
import type { FileUri } from "../lib/storage/fileStore";

export const imageConverter: ImageConverter = {
  async convertImage(sourceUri) {
    const context = ImageManipulator.manipulate(sourceUri);
    let image: ImageRef | undefined;
    try {
      image = await context.renderAsync();
      const { uri, width, height } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: 1,
      });
      return { uri: uri as FileUri, width, height };
    } finally {
      image?.release();
      context.release();
    }
  },
};
