import { Skia, type SkData, type SkImage } from "@shopify/react-native-skia";

/** Native Skia defers decoding until the pixels are copied or drawn. */
export function decodeImage(data: SkData): SkImage | null {
  "worklet";
  const lazyImage = Skia.Image.MakeImageFromEncoded(data);
  if (lazyImage === null) return null;
  try {
    return lazyImage.makeNonTextureImage();
  } finally {
    lazyImage.dispose();
  }
}
