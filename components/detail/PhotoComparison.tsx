import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from "react-native-reanimated";

import type { ReadablePaths } from "../../lib/detail/readablePaths";
import {
  getPhotoFraction,
  getZoomedResolution,
  type Zoom,
} from "../../lib/detail/zoomRules";
import { fitSize, type Size } from "../../lib/imaging/size";
import type { Photo } from "../../lib/photos/photo";
import type { DocumentPath } from "../../lib/storage/fileStore";
import { useAppCore } from "../AppCoreContext";
import { ComparisonDivider } from "../styledPhoto/ComparisonDivider";
import { ComparisonLayers } from "../styledPhoto/ComparisonLayers";
import { Pill } from "../ui/Pill";
import { PhotoLayer } from "./PhotoLayer";
import { useShowsComparison } from "./useShowsComparison";

interface PhotoComparisonProps {
  photo: Photo;
  paths: ReadablePaths;
  size: Size;
  /** In the screen's points, since the divider undoes `fitScale` and `zoom`. */
  dividerSize: Size;
  /** The height of the bars that cover the bottom of a zoomed photo. */
  bottomInset: number;
  /** The scale that a parent applies to `size`, before `zoom`. */
  fitScale: number;
  zoom: SharedValue<Zoom>;
  isZoomed: boolean;
  isSharpest: boolean;
  showsLabels: boolean;
  onUnreadable: (path: DocumentPath) => void;
}

/** The divider is inside the zoom view, so that a pinch or a tap works on its band. */
export function PhotoComparison({
  photo,
  paths: { beforePath },
  size,
  dividerSize,
  bottomInset,
  fitScale,
  zoom,
  isZoomed,
  isSharpest,
  showsLabels,
  onUnreadable,
}: PhotoComparisonProps): ReactNode {
  const { t } = useTranslation();
  const { maximumDrawablePixelCount } = useAppCore().services;
  const showsComparison = useShowsComparison();
  const isComparing = showsComparison && beforePath !== null;
  const dividerPosition = useSharedValue(0.5);
  const layerPosition = useDerivedValue(() =>
    getPhotoFraction(
      (dividerPosition.get() - 0.5) * dividerSize.width,
      size.width * fitScale,
      zoom.get(),
    ),
  );
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 1 / (fitScale * Math.max(1, zoom.get().scale)) },
      { translateX: -zoom.get().translateX },
      { translateY: -zoom.get().translateY },
    ],
  }));
  const layerProps = {
    photoSize: photo,
    size: fitSize(photo, size),
    zoomedResolution: isZoomed
      ? getZoomedResolution(photo, isComparing, maximumDrawablePixelCount)
      : null,
    onUnreadable,
  };

  return (
    <View style={size}>
      <ComparisonLayers
        size={size}
        before={beforePath && <PhotoLayer path={beforePath} {...layerProps} />}
        after={
          <PhotoLayer
            path={photo.styledPath}
            thumbnailPath={photo.thumbPath}
            {...layerProps}
          />
        }
        isComparing={isComparing}
        showsLabels={showsLabels}
        position={layerPosition}
      />
      {isComparing && (
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <Animated.View style={[dividerSize, dividerStyle]}>
            <ComparisonDivider
              size={dividerSize}
              position={dividerPosition}
              bottomInset={isZoomed ? bottomInset : 0}
            />
          </Animated.View>
        </View>
      )}
      {showsLabels && (
        <View style={[styles.badges, isComparing && styles.badgesBelowLabels]}>
          {isSharpest && (
            <Pill
              icon="sparkles"
              label={t("detail.sharpest")}
              isSmall={isComparing}
            />
          )}
          {showsComparison && !isComparing && (
            <Pill icon="warning" label={t("detail.beforeMissing")} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    position: "absolute",
    top: 10,
    left: 10,
    right: 10,
    alignItems: "flex-start",
    gap: 6,
    pointerEvents: "none",
  },
  badgesBelowLabels: { top: 38 },
  centered: { alignItems: "center", justifyContent: "center" },
});
