import { Image } from "expo-image";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { isSharpestFrame } from "../../lib/detail/viewerState";
import type { PhotoGroup } from "../../lib/photos/bursts";
import type { Photo } from "../../lib/photos/photo";
import { DARK_COLORS, FIXED_COLORS, RADIUS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { useLayoutDirection } from "../ui/appearance";
import { Icon } from "../ui/Icon";
import { PopIn } from "../ui/PopIn";
import { Radio } from "../ui/Radio";

const CELL_WIDTH = 46;
const CELL_HEIGHT = 60;
const PADDING = 11;

export const FILMSTRIP_HEIGHT = CELL_HEIGHT + PADDING;

interface FilmstripProps {
  group: PhotoGroup;
  selectedPhoto: Photo;
  onSelect: (photo: Photo) => void;
}

function FrameButton({
  group,
  frame,
  selectedPhoto,
  onSelect,
}: FilmstripProps & { frame: Photo }): ReactNode {
  const { t } = useTranslation();
  const { fileStore } = useAppCore().services;
  const isSelected = frame.id === selectedPhoto.id;
  const isSharpest = isSharpestFrame(frame, group);
  const name = t("detail.frame", {
    frameNumber: group.frames.indexOf(frame) + 1,
    frameCount: group.frames.length,
  });
  return (
    <Radio
      aria-label={isSharpest ? `${name}, ${t("detail.sharpest")}` : name}
      isSelected={isSelected}
      style={[styles.cell, isSelected && styles.cellSelected]}
      onPress={() => onSelect(frame)}
    >
      <Image
        aria-hidden
        source={fileStore.resolveUri(frame.thumbPath)}
        cachePolicy="memory"
        style={[styles.thumbnail, !isSelected && styles.thumbnailDimmed]}
      />
      {isSharpest && (
        <View style={styles.badge}>
          <Icon name="sparkles" size={11} color="white" />
        </View>
      )}
    </Radio>
  );
}

/** The frames of a burst, oldest first. It opens scrolled to `selectedPhoto`. */
export function Filmstrip(props: FilmstripProps): ReactNode {
  const { t } = useTranslation();
  const screenWidth = useSafeAreaFrame().width;
  const scrollViewRef = useRef<ScrollView>(null);
  // As in ChipRow, the view scrolls from the left and only the order is mirrored.
  const frames = [...props.group.frames];
  if (useLayoutDirection() === "rtl") frames.reverse();

  function centerSelection(): void {
    const centerX =
      PADDING + (frames.indexOf(props.selectedPhoto) + 0.5) * CELL_WIDTH;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, centerX - screenWidth / 2),
      animated: false,
    });
  }

  return (
    <PopIn
      role="radiogroup"
      aria-label={t("detail.frames")}
      initialScale={1}
      style={{ direction: "ltr" }}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onContentSizeChange={centerSelection}
      >
        {frames.map((frame) => (
          <FrameButton key={frame.id} frame={frame} {...props} />
        ))}
      </ScrollView>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: PADDING,
    paddingTop: PADDING,
  },
  cell: {
    width: CELL_WIDTH,
    height: CELL_HEIGHT,
    paddingHorizontal: 1,
    paddingVertical: 2,
    borderRadius: 10,
  },
  cellSelected: { paddingHorizontal: 2, backgroundColor: FIXED_COLORS.white },
  thumbnail: {
    width: "100%",
    height: "100%",
    borderRadius: 8,
    backgroundColor: DARK_COLORS.strongBorder,
  },
  thumbnailDimmed: { opacity: 0.65 },
  badge: {
    position: "absolute",
    bottom: 5,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.controlOverPhoto,
  },
});
