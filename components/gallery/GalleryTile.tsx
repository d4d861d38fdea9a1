import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getScene } from "../../lib/catalog/scenes";
import type { Photo } from "../../lib/photos/photo";
import { FIXED_COLORS, RADIUS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { useStackNavigation } from "../routes";
import { useColors } from "../ui/appearance";
import { Icon, SCENE_ICONS } from "../ui/Icon";
import { Pill } from "../ui/Pill";
import { Touchable } from "../ui/Touchable";

const FADE_IN_MS = 200;

export function GalleryTile({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const { fileStore } = useAppCore().services;
  const navigation = useStackNavigation();
  const colors = useColors();
  const scene = t(getScene(photo.sceneId).labelKey);
  const isBurst = photo.burstId !== null;

  return (
    <Touchable
      aria-label={t(isBurst ? "gallery.burstPhoto" : "gallery.photo", {
        scene,
        date: new Date(photo.createdAt),
      })}
      style={[styles.tile, { backgroundColor: colors.border }]}
      onPress={() => navigation.navigate("PhotoDetail", { photoId: photo.id })}
    >
      <Image
        aria-hidden
        source={fileStore.resolveUri(photo.thumbPath)}
        recyclingKey={photo.id}
        cachePolicy="memory"
        transition={FADE_IN_MS}
        style={StyleSheet.absoluteFill}
      />
      <Pill label={scene} icon={SCENE_ICONS[photo.sceneId]} isSmall />
      {isBurst && (
        <View style={styles.burstBadge}>
          <Icon name="layers" size={13} color="white" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 3 / 4,
    alignItems: "flex-start",
    justifyContent: "flex-end",
    overflow: "hidden",
    margin: 2,
    padding: 6,
    borderRadius: 8,
  },
  burstBadge: {
    position: "absolute",
    top: 6,
    end: 6,
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.controlOverPhoto,
  },
});
