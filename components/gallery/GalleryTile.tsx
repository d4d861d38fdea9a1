import { selectionAsync } from "expo-haptics";
import { Image } from "expo-image";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { shallow } from "zustand/shallow";

import { getScene, type SceneId } from "../../lib/catalog/scenes";
import { isBurst, type PhotoGroup } from "../../lib/photos/bursts";
import { FIXED_COLORS, RADIUS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { useStackNavigation } from "../routes";
import { useColors } from "../ui/appearance";
import { Icon, SCENE_ICONS } from "../ui/Icon";
import { Pill } from "../ui/Pill";
import { Touchable } from "../ui/Touchable";
import { useSinglePress } from "../ui/useSinglePress";
import { SelectionMark } from "./SelectionMark";

const FADE_IN_MS = 200;

interface GalleryTileProps {
  group: PhotoGroup;
  /** The Gallery's filter, which Photo Detail keeps. */
  sceneId: SceneId | null;
}

function Tile({ group, sceneId }: GalleryTileProps): ReactNode {
  const { t } = useTranslation();
  const { gallerySelection, services } = useAppCore();
  const navigation = useStackNavigation();
  const colors = useColors();
  const [unreadablePhotoId, setUnreadablePhotoId] = useState<string>();
  const isSelected = useStore(gallerySelection.state, ({ selectedIds }) =>
    selectedIds?.has(group.id),
  );
  const isSelecting = isSelected !== undefined;
  const { cover } = group;
  const count = group.frames.length;
  const labelValues = {
    scene: t(getScene(cover.sceneId).labelKey),
    date: new Date(cover.createdAt),
  };
  const openCover = useSinglePress(() =>
    navigation.navigate("PhotoDetail", { photoId: cover.id, sceneId }),
  );

  function toggleSelection(): void {
    void selectionAsync();
    gallerySelection.toggleGroups([group]);
  }

  return (
    <Touchable
      role={isSelecting ? "checkbox" : "button"}
      aria-checked={isSelected}
      aria-label={
        isBurst(group)
          ? t("gallery.burst", { ...labelValues, count })
          : t("gallery.photo", labelValues)
      }
      style={[styles.tile, { backgroundColor: colors.border }]}
      onPress={isSelecting ? toggleSelection : openCover}
      onLongPress={toggleSelection}
    >
      {unreadablePhotoId === cover.id && (
        <Icon name="alert-circle-outline" size={28} color="secondaryText" />
      )}
      <Image
        aria-hidden
        source={services.fileStore.resolveUri(cover.thumbPath)}
        recyclingKey={cover.id}
        cachePolicy="memory"
        transition={FADE_IN_MS}
        style={StyleSheet.absoluteFill}
        onError={() => setUnreadablePhotoId(cover.id)}
      />
      <View style={styles.sceneBadge}>
        <Icon name={SCENE_ICONS[cover.sceneId]} size={13} color="white" />
      </View>
      {isBurst(group) && (
        <Pill
          label={t("gallery.frameCount", { frameCount: count })}
          icon="layers"
          isSmall
          style={styles.burstBadge}
        />
      )}
      {isSelecting && (
        <SelectionMark isSelected={isSelected} style={styles.mark} />
      )}
    </Touchable>
  );
}

/** Compares `frames`, since every change to the photo list creates new groups. */
export const GalleryTile = memo(
  Tile,
  (previous, next) =>
    previous.sceneId === next.sceneId &&
    shallow(previous.group.frames, next.group.frames),
);

const styles = StyleSheet.create({
  tile: { aspectRatio: 1 },
  sceneBadge: {
    position: "absolute",
    bottom: 6,
    start: 6,
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.controlOverPhoto,
  },
  burstBadge: { position: "absolute", top: 6, end: 6 },
  mark: {
    position: "absolute",
    bottom: 6,
    end: 6,
    borderColor: FIXED_COLORS.white,
    backgroundColor: FIXED_COLORS.lightScrim,
  },
});
