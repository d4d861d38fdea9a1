import {
  Canvas,
  FilterMode,
  Image,
  MipmapMode,
  type SkImage,
} from "@shopify/react-native-skia";
import { memo, type ReactNode } from "react";
import type { SharedValue } from "react-native-reanimated";

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

interface LiveImageProps {
  image: SharedValue<SkImage | null>;
  width: number;
  height: number;
  /** Together, these select one cell of an image that is a row of equal cells. */
  cellIndex?: number;
  cellCount?: number;
}

/**
 * Redraws on the UI thread whenever `image` changes. It is memoized because a
 * React render would read the image from the JS thread.
 */
export const LiveImage = memo(function LiveImage({
  image,
  width,
  height,
  cellIndex = 0,
  cellCount = 1,
}: LiveImageProps): ReactNode {
  return (
    <Canvas colorSpace="srgb" style={{ width, height }}>
      <Image
        image={image}
        fit="cover"
        sampling={SAMPLING}
        x={-cellIndex * width}
        y={0}
        width={cellCount * width}
        height={height}
      />
    </Canvas>
  );
});
