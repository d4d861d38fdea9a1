import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { isJobActive } from "../../lib/save/exportJob";
import { FIXED_COLORS, RADIUS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { useStackNavigation } from "../routes";
import { Icon } from "../ui/Icon";
import { PopIn } from "../ui/PopIn";
import { Spinner } from "../ui/Spinner";
import { Touchable } from "../ui/Touchable";

export function LatestPhotoButton(): ReactNode {
  const { t } = useTranslation();
  const { exportQueue, photoStore, services } = useAppCore();
  const navigation = useStackNavigation();
  const isSaving = useStore(exportQueue.jobs, (jobs) => jobs.some(isJobActive));
  const photo = useStore(photoStore.state, ({ photos }) => photos.at(0));

  function handlePress(): void {
    if (photo === undefined) navigation.navigate("Tabs", { screen: "Gallery" });
    else navigation.navigate("PhotoDetail", { photoId: photo.id });
  }

  return (
    <Touchable
      aria-label={t("camera.latestPhoto")}
      aria-busy={isSaving}
      style={styles.button}
      onPress={handlePress}
    >
      {photo === undefined ? (
        !isSaving && <Icon name="images-outline" color="secondaryOverPhoto" />
      ) : (
        <PopIn
          key={photo.id}
          initialScale={0.3}
          style={StyleSheet.absoluteFill}
        >
          <Image
            aria-hidden
            source={services.fileStore.resolveUri(photo.thumbPath)}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        </PopIn>
      )}
      {isSaving && (
        <View style={[StyleSheet.absoluteFill, styles.progress]}>
          <Spinner color="white" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 50,
    height: 50,
    overflow: "hidden",
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: FIXED_COLORS.outlineOverPhoto,
    backgroundColor: FIXED_COLORS.faintWhite,
  },
  progress: { justifyContent: "center", backgroundColor: FIXED_COLORS.scrim },
});
