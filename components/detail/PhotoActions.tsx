import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { deletePhoto, dismissDeleteFailure } from "../../lib/detail/deletion";
import { isBurst } from "../../lib/photos/bursts";
import { useAppCore } from "../AppCoreContext";
import { useStackNavigation } from "../routes";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { ActionButton } from "./ActionButton";
import { SaveButton } from "./SaveButton";
import type { VisiblePhoto } from "./visiblePhoto";

export function PhotoActions(visiblePhoto: VisiblePhoto): ReactNode {
  const { group, photo, paths } = visiblePhoto;
  const { t } = useTranslation();
  const appCore = useAppCore();
  const navigation = useStackNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  useEffect(
    () => () => dismissDeleteFailure(appCore.noticeStore),
    [appCore, photo.id],
  );

  return (
    <View style={styles.row}>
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
      <ConfirmationSheet
        title={t("detail.deleteTitle")}
        message={
          isBurst(group)
            ? `${t("detail.deleteMessage")}\n${t("detail.burstStays")}`
            : t("detail.deleteMessage")
        }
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
});
