import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Photo } from "../../lib/photos/photo";
import { DARK_COLORS, RADIUS, type ColorName } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { useFailureHandlerFactory } from "../notices/useFailureHandlerFactory";
import { useStackNavigation } from "../routes";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { Icon, type IconName } from "../ui/Icon";
import { Sheet } from "../ui/Sheet";
import { Touchable, type TouchableProps } from "../ui/Touchable";
import { useSinglePress } from "../ui/useSinglePress";

interface ActionButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  fill?: ColorName;
  onPress: () => void;
}

function ActionButton({
  icon,
  label,
  color = "text",
  fill = "controlFill",
  onPress,
  ...touchableProps
}: ActionButtonProps): ReactNode {
  const handlePress = useSinglePress(onPress);
  return (
    <Touchable
      aria-label={label}
      style={styles.action}
      onPress={handlePress}
      {...touchableProps}
    >
      <View style={[styles.circle, { backgroundColor: DARK_COLORS[fill] }]}>
        <Icon name={icon} size={24} color={color} />
      </View>
      <AppText
        variant="caption"
        color={color}
        isCentered
        isCompact
        numberOfLines={2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function PhotoActions({
  photo,
  onDelete,
}: {
  photo: Photo;
  onDelete: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { eventTracker, librarySaver, services } = useAppCore();
  const navigation = useStackNavigation();
  const createFailureHandler = useFailureHandlerFactory();
  const [openSheet, setOpenSheet] = useState<"save" | "delete" | null>(null);
  // Android rejects a second share while the first is open.
  const [isSharing, setIsSharing] = useState(false);
  const { originalPath, styledPath } = photo;

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function confirmSheet(action: () => void): void {
    closeSheet();
    action();
  }

  async function handleShare(): Promise<void> {
    setIsSharing(true);
    eventTracker.trackEvent("photo_shared", photo.styleId);
    await services.shareSheet
      .sharePhotos([services.fileStore.resolveUri(styledPath)])
      .catch(createFailureHandler("shareFailed"));
    setIsSharing(false);
  }

  function handleSave(): void {
    if (originalPath === null) void librarySaver.saveToLibrary(photo, "styled");
    else setOpenSheet("save");
  }

  return (
    <View style={styles.row}>
      <ActionButton
        icon="share-outline"
        label={t("detail.share")}
        fill="buttonFill"
        disabled={isSharing}
        onPress={handleShare}
      />
      <ActionButton
        icon="download-outline"
        label={t("common.save")}
        aria-label={t("detail.saveToLibrary")}
        onPress={handleSave}
      />
      <ActionButton
        icon="color-wand-outline"
        label={t("detail.restyle")}
        onPress={() => navigation.navigate("Restyle", { photo })}
      />
      <ActionButton
        icon="trash-outline"
        label={t("detail.delete")}
        color="destructive"
        onPress={() => setOpenSheet("delete")}
      />

      {originalPath !== null && (
        <Sheet
          title={t("detail.saveToLibrary")}
          visible={openSheet === "save"}
          onClose={closeSheet}
        >
          <Button
            label={t("detail.saveStyled")}
            onPress={() =>
              confirmSheet(() => librarySaver.saveToLibrary(photo, "styled"))
            }
          />
          <Button
            label={t("detail.saveOriginal")}
            variant="text"
            onPress={() =>
              confirmSheet(() => librarySaver.saveToLibrary(photo, "original"))
            }
          />
        </Sheet>
      )}
      <ConfirmationSheet
        title={t("detail.deleteTitle")}
        message={t("detail.deleteMessage")}
        confirmLabel={t("detail.deleteConfirm")}
        visible={openSheet === "delete"}
        onConfirm={onDelete}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    paddingHorizontal: 8,
    paddingTop: 20,
    paddingBottom: 12,
  },
  action: { flex: 1, justifyContent: "flex-start", gap: 6 },
  circle: {
    width: 54,
    height: 54,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
