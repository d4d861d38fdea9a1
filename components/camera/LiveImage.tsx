import {
  Canvas,
  FilterMode,
  Image,
  MipmapMode,
  type SkImage,
} from "@shopify/react-native-skia";
import { memo, type PropsWithChildren, type ReactNode } from "react";
import type { SharedValue } from "react-native-reanimated";

import { THUMBNAIL_COUNT } from "../../lib/camera/viewfinderState";
import type { Size } from "../../lib/imaging/size";
import {
  STYLE_CELL_RADIUS,
  useStylePickerLayout,
} from "../styledPhoto/useStylePickerLayout";

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };

interface LiveImageProps {
  image: SharedValue<SkImage | null>;
}

/**
 * Redraws `image`, and the Skia nodes in `children` over it, on the UI thread. It
 * is memoized because a React render would read the image from the JS thread.
 */
export const LiveImage = memo(function LiveImage({
  image,
  children,
  ...size
}: PropsWithChildren<LiveImageProps & Size>): ReactNode {
  return (
    <Canvas colorSpace="srgb" style={size}>
      <Image
        image={image}
        fit="cover"
        blendMode="src"
        sampling={SAMPLING}
        {...size}
      />
      {children}
    </Canvas>
  );
});

/** Like `LiveImage`, for the cells of `StylePicker`, which share one canvas. */
export const LiveThumbnails = memo(function LiveThumbnails({
  image,
}: LiveImageProps): ReactNode {
  const { rowSize, cellRects } = useStylePickerLayout();
  return (
    <Canvas colorSpace="srgb" style={rowSize}>
      {cellRects.map((rect, index) => (
        <Image
          key={index}
          image={image}
          fit="fitWidth"
          sampling={SAMPLING}
          clip={{ rect, rx: STYLE_CELL_RADIUS, ry: STYLE_CELL_RADIUS }}
          x={rect.x - index * rect.width}
          y={rect.y}
          width={THUMBNAIL_COUNT * rect.width}
          height={rect.height}
        />
      ))}
    </Canvas>
  );
});
