import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { LATEST_PHOTO_SIZE } from "../../lib/camera/cameraLayout";
import { getLatestPhotoId } from "../../lib/camera/latestPhoto";
import { isJobActive } from "../../lib/save/exportJob";
import { DARK_COLORS, RADIUS, type ColorName } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { useStackNavigation } from "../routes";
import { Icon } from "../ui/Icon";
import { Spinner } from "../ui/Spinner";
import { Touchable } from "../ui/Touchable";
import { useSinglePress } from "../ui/useSinglePress";
import { ShotThumbnail, type ShotThumbnailProps } from "./ShotThumbnail";
import { UprightView } from "./UprightView";

export function LatestPhotoButton({
  fill,
  frameOffset,
}: Pick<ShotThumbnailProps, "frameOffset"> & { fill: ColorName }): ReactNode {
  const { t } = useTranslation();
  const { exportQueue, photoStore, services, shotStore } = useAppCore();
  const navigation = useStackNavigation();
  const shots = useStore(shotStore.state);
  const isSaving = useStore(exportQueue.jobs, (jobs) => jobs.some(isJobActive));
  const photo = useStore(photoStore.state, ({ photos }) => photos.at(0));

  function openLatestPhoto(): void {
    const photoId = getLatestPhotoId(shots, exportQueue.jobs.getState(), photo);
    if (photoId === undefined)
      navigation.navigate("Tabs", { screen: "Gallery" });
    else navigation.navigate("PhotoDetail", { photoId });
  }

  return (
    <Touchable
      aria-label={t("camera.latestPhoto")}
      aria-busy={isSaving}
      style={styles.button}
      onPress={useSinglePress(openLatestPhoto)}
    >
      <UprightView
        style={[styles.tile, { backgroundColor: DARK_COLORS[fill] }]}
      >
        {photo === undefined ? (
          !isSaving && <Icon name="image-outline" color="secondaryOverPhoto" />
        ) : (
          <Image
            aria-hidden
            source={services.fileStore.resolveUri(photo.thumbPath)}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        )}
        {isSaving && (
          <View style={[StyleSheet.absoluteFill, styles.progress]}>
            <Spinner color="white" />
          </View>
        )}
      </UprightView>
      {shots.map((shot) => (
        <ShotThumbnail
          key={shot.captureId}
          shot={shot}
          frameOffset={frameOffset}
        />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A moving `ShotThumbnail` passes over the other buttons of the row.
  button: { zIndex: 1 },
  tile: {
    width: LATEST_PHOTO_SIZE,
    height: LATEST_PHOTO_SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: DARK_COLORS.outlineOverPhoto,
  },
  progress: { justifyContent: "center", backgroundColor: DARK_COLORS.scrim },
});
