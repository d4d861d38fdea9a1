import { useLayoutEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Size } from "../../lib/imaging/size";
import type { Photo } from "../../lib/photos/photo";
import { useLayoutDirection } from "../ui/appearance";

const SWIPE_ACTIVATION_DISTANCE = 12;
const FLING_PROJECTION_SECONDS = 0.3;
const OVERSCROLL_PAGES = 0.15;
const SETTLE_DURATION_MS = 200;

interface PageProps {
  index: number;
  /** The fractional index of the page in view. */
  position: SharedValue<number>;
  /** The distance to the next page, which is negative from right to left. */
  stride: number;
  isCurrent: boolean;
  children: ReactNode;
}

function Page({
  index,
  position,
  stride,
  isCurrent,
  children,
}: PageProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * stride }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, styles.page, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface PhotoPagerProps {
  photos: Photo[];
  index: number;
  size: Size;
  renderPhoto: (photo: Photo) => ReactNode;
  onIndexChange: (index: number) => void;
}

/** Mounts only the photo at `index` and its two neighbors. */
export function PhotoPager({
  photos,
  index,
  size,
  renderPhoto,
  onIndexChange,
}: PhotoPagerProps): ReactNode {
  const stride = useLayoutDirection() === "rtl" ? -size.width : size.width;
  const lastIndex = photos.length - 1;
  const firstMountedIndex = Math.max(0, index - 1);
  const lastMountedIndex = Math.min(lastIndex, index + 1);
  const position = useSharedValue(index);
  useLayoutEffect(() => position.set(index), [index, position]);

  const swipe = Gesture.Pan()
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      position.set(
        clamp(
          position.get() - changeX / stride,
          -OVERSCROLL_PAGES,
          lastIndex + OVERSCROLL_PAGES,
        ),
      );
    })
    .onEnd(({ velocityX }) => {
      const projectedPosition =
        position.get() - (velocityX * FLING_PROJECTION_SECONDS) / stride;
      const targetIndex = clamp(
        Math.round(projectedPosition),
        firstMountedIndex,
        lastMountedIndex,
      );
      position.set(
        withTiming(
          targetIndex,
          { duration: SETTLE_DURATION_MS },
          (isFinished) => {
            if (isFinished) scheduleOnRN(onIndexChange, targetIndex);
          },
        ),
      );
    });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={[styles.pager, size]}>
        {photos
          .slice(firstMountedIndex, lastMountedIndex + 1)
          .map((photo, offset) => (
            <Page
              key={photo.id}
              index={firstMountedIndex + offset}
              position={position}
              stride={stride}
              isCurrent={photo === photos[index]}
            >
              {renderPhoto(photo)}
            </Page>
          ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { overflow: "hidden" },
  page: { alignItems: "center", justifyContent: "center" },
});
