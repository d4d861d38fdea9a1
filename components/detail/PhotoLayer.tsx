import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { fitSize, type Size } from "../../lib/imaging/size";
import type { DocumentPath } from "../../lib/storage/fileStore";
import { useAppCore } from "../AppCoreContext";

interface ScaledImageProps extends ImageProps {
  size: Size;
  /** The pixels to decode. */
  resolution: Size;
}

/**
 * expo-image decodes at the layout's size, so a parent scales that to `size`. On
 * iOS, a transform on the image itself would also reduce its decoded size.
 */
function ScaledImage({
  size,
  resolution,
  ...imageProps
}: ScaledImageProps): ReactNode {
  const width = Math.ceil(resolution.width / PixelRatio.get());
  const height = Math.ceil(resolution.height / PixelRatio.get());
  const transform = [
    { scaleX: size.width / width },
    { scaleY: size.height / height },
  ];
  return (
    <View
      collapsable={false}
      style={[styles.scaled, { width, height, transform }]}
    >
      <Image
        enforceEarlyResizing
        // The styled photo can be a centered crop of its original.
        contentFit="cover"
        cachePolicy="none"
        style={{ width, height }}
        {...imageProps}
      />
    </View>
  );
}

interface PhotoLayerProps {
  path: DocumentPath;
  /** Shown until `path` is decoded. */
  thumbnailPath?: DocumentPath;
  photoSize: Size;
  size: Size;
  /** If set, `path` is also decoded at this size and drawn on top. */
  zoomedResolution: Size | null;
  onUnreadable: (path: DocumentPath) => void;
}

/** One side of a comparison, centered in it and decoded at the screen's resolution. */
export function PhotoLayer({
  path,
  thumbnailPath,
  photoSize,
  size,
  zoomedResolution,
  onUnreadable,
}: PhotoLayerProps): ReactNode {
  const { fileStore } = useAppCore().services;
  const uri = fileStore.resolveUri(path);
  const { width, height } = fitSize(photoSize, useSafeAreaFrame());
  const screenResolution = {
    width: Math.max(1, PixelRatio.getPixelSizeForLayoutSize(width)),
    height: Math.max(1, PixelRatio.getPixelSizeForLayoutSize(height)),
  };
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {thumbnailPath && (
        <Image
          source={fileStore.resolveUri(thumbnailPath)}
          cachePolicy="memory"
          style={size}
        />
      )}
      <ScaledImage
        source={uri}
        size={size}
        resolution={screenResolution}
        onError={() => onUnreadable(path)}
      />
      {zoomedResolution && (
        <ScaledImage
          key={uri}
          source={uri}
          size={size}
          resolution={zoomedResolution}
          // On iOS, early resizing fits the whole file, which shrinks a cropped one.
          enforceEarlyResizing={zoomedResolution.width < photoSize.width}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: "center", justifyContent: "center" },
  scaled: { position: "absolute" },
});
