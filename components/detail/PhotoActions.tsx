import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { deletePhoto, dismissDeleteFailure } from "../../lib/detail/deletion";
import { isBurst } from "../../lib/photos/bursts";
import { useAppCore } from "../AppCoreContext";
import { DeletionSheet } from "../gallery/DeletionSheet";
import { useStackNavigation } from "../routes";
import { ActionButton } from "./ActionButton";
import { SaveButton } from "./SaveButton";
import type { VisiblePhoto } from "./visiblePhoto";

/** From this height on, a 3:4 photo fills the width and leaves space to spare. */
const TALL_SCREEN_HEIGHT = 800;

export function PhotoActions(visiblePhoto: VisiblePhoto): ReactNode {
  const { group, photo, paths } = visiblePhoto;
  const { t } = useTranslation();
  const appCore = useAppCore();
  const navigation = useStackNavigation();
  const isScreenTall = useSafeAreaFrame().height >= TALL_SCREEN_HEIGHT;
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(() => {
    return () => dismissDeleteFailure(appCore.noticeStore);
  }, [appCore, photo.id]);

  return (
    <View style={[styles.row, isScreenTall && styles.rowSpaced]}>
      <ActionButton
        icon="share-outline"
        label={t("detail.share")}
        fill="buttonFill"
        disabled={paths.afterPath === null}
        onPress={() => appCore.photoSharer.sharePhotos([photo])}
      />
      <SaveButton {...visiblePhoto} />
      <ActionButton
        icon="color-wand-outline"
        label={t("detail.restyle")}
        disabled={paths.beforePath === null}
        onPress={() => navigation.navigate("Restyle", { photo })}
      />
      <ActionButton
        icon="trash-outline"
        label={t("detail.delete")}
        iconColor="destructive"
        onPress={() => setIsConfirming(true)}
      />
      <DeletionSheet
        title={t("detail.deleteTitle")}
        burstNote={isBurst(group) ? t("detail.deleteFrameMessage") : null}
        confirmLabel={t("detail.deleteConfirm")}
        visible={isConfirming}
        onConfirm={() => deletePhoto(photo, appCore)}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingHorizontal: 8, paddingTop: 12 },
  rowSpaced: { paddingTop: 28 },
});
