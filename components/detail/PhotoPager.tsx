import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import InfinitePager, {
  type InfinitePagerImperativeApi,
  type InfinitePagerPageProps,
} from "react-native-infinite-pager";
import {
  useAnimatedReaction,
  type DerivedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { SwipeDirection } from "react-native-zoom-toolkit";

import {
  getSwipeStep,
  MINIMUM_FLING_VELOCITY,
} from "../../lib/detail/getSwipeStep";
import { getGroupOnPage, getPageRange } from "../../lib/detail/viewerState";
import type { PhotoGroup } from "../../lib/photos/bursts";
import type { Photo } from "../../lib/photos/photo";
import { useLayoutDirection } from "../ui/appearance";
import { SwipeToClose } from "./SwipeToClose";
import type { Viewer } from "./useViewer";
import type { Viewport } from "./useViewport";

const PAGE_GAP = 16;
/** Exceeds the distances of `ComparisonDivider` and `SwipeToClose`, so those activate first. */
const ACTIVATION_DISTANCE = 14;
const OVERSCROLL_FRACTION = 0.3;
const MAXIMUM_CENTERED_OFFSET = 0.02;

export interface Page {
  group: PhotoGroup;
  photo: Photo;
  isActive: boolean;
  /** Turns the page, also while a zoom disables the pager's own gesture. */
  onSwipe: (direction: SwipeDirection) => void;
}

interface PhotoPagerProps {
  viewer: Viewer;
  viewport: Viewport;
  renderPage: (page: Page) => ReactNode;
}

interface PageFrameProps {
  isActive: boolean;
  /** The distance from the screen's center, in pages. */
  offset: DerivedValue<number>;
  viewport: Viewport;
  children: ReactNode;
}

/** `children` take no touches during a slide, so the divider cannot catch the next swipe. */
function PageFrame({
  isActive,
  offset,
  viewport,
  children,
}: PageFrameProps): ReactNode {
  const [isCentered, setIsCentered] = useState(isActive);
  useAnimatedReaction(
    () => Math.abs(offset.get()) < MAXIMUM_CENTERED_OFFSET,
    (value, previousValue) => {
      if (value !== previousValue) scheduleOnRN(setIsCentered, value);
    },
  );
  return (
    <View
      aria-hidden={!isActive}
      collapsable={false}
      style={[styles.page, viewport.screenSize]}
    >
      <SwipeToClose
        isEnabled={!viewport.isZoomed}
        progress={viewport.dismissProgress}
      >
        <View
          // Otherwise each change of `pointerEvents` reparents the native children.
          collapsable={false}
          style={[styles.content, !isCentered && styles.contentInert]}
        >
          {children}
        </View>
      </SwipeToClose>
    </View>
  );
}

/** Mounts the page of `viewer` and its two neighbors. */
export function PhotoPager({
  viewer,
  viewport,
  renderPage,
}: PhotoPagerProps): ReactNode {
  const { width, height } = viewport.screenSize;
  const [pager, setPager] = useState<InfinitePagerImperativeApi | null>(null);
  // The pager's indices increase to the right in every language.
  const indexSign = useLayoutDirection() === "rtl" ? -1 : 1;
  const endIndices = getPageRange(viewer).map(
    (pageNumber) => pageNumber * indexSign,
  );
  const targetIndex = viewer.pageNumber * indexSign;

  useEffect(() => {
    pager?.setPage(targetIndex, { animated: true });
  }, [pager, targetIndex]);

  // The pager counts a swipe from where its animation is, which loses quick swipes.
  // This gesture counts it from `targetIndex`.
  const swipe = Gesture.Pan()
    .withTestId("pager-swipe")
    .enabled(!viewport.isZoomed)
    .minDistance(ACTIVATION_DISTANCE)
    .runOnJS(true)
    .onEnd((event, isCompleted) => {
      const step = isCompleted ? getSwipeStep(event, width + PAGE_GAP) : 0;
      if (step === 0) pager?.setPage(targetIndex, { animated: true });
      else viewer.turnPage(step * indexSign);
    });

  function handleSwipe(direction: SwipeDirection): void {
    if (direction === "left") viewer.turnPage(indexSign);
    if (direction === "right") viewer.turnPage(-indexSign);
  }

  function renderIndex({
    index,
    focusAnim,
  }: InfinitePagerPageProps): ReactElement {
    const group = getGroupOnPage(viewer, index * indexSign);
    const isActive = group === viewer.group;
    return (
      <PageFrame isActive={isActive} offset={focusAnim} viewport={viewport}>
        {group &&
          renderPage({
            group,
            photo: isActive ? viewer.photo : group.cover,
            isActive,
            onSwipe: handleSwipe,
          })}
      </PageFrame>
    );
  }

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false}>
        <InfinitePager
          ref={setPager}
          width={width + PAGE_GAP}
          height={height}
          minIndex={Math.min(...endIndices)}
          maxIndex={Math.max(...endIndices)}
          minDistance={ACTIVATION_DISTANCE}
          flingVelocity={MINIMUM_FLING_VELOCITY}
          bouncePct={OVERSCROLL_FRACTION}
          gesturesDisabled={viewport.isZoomed}
          style={styles.pager}
          renderPage={renderIndex}
          simultaneousGestures={[swipe]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { alignSelf: "center" },
  page: { marginHorizontal: PAGE_GAP / 2, overflow: "hidden" },
  content: { flex: 1 },
  contentInert: { pointerEvents: "none" },
});
