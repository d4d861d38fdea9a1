import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MINIMUM_TOUCH_SIZE, RADIUS } from "../../lib/theme";
import { usePhotoImport } from "../restyle/usePhotoImport";
import { useColors } from "../ui/appearance";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { LargeTitle } from "../ui/LargeTitle";
import { Spinner } from "../ui/Spinner";
import { Touchable, type TouchableProps } from "../ui/Touchable";
import { useSinglePress } from "../ui/useSinglePress";

const BUTTON_HEIGHT = MINIMUM_TOUCH_SIZE - 8;

interface HeaderButtonProps extends TouchableProps {
  onPress: () => void;
  children: ReactNode;
}

function HeaderButton({
  children,
  onPress,
  ...touchableProps
}: HeaderButtonProps): ReactNode {
  const backgroundColor = useColors().controlFill;
  return (
    <Touchable onPress={useSinglePress(onPress)} {...touchableProps}>
      <View style={[styles.button, { backgroundColor }]}>{children}</View>
    </Touchable>
  );
}

interface GalleryHeaderProps {
  hasPhotos: boolean;
  /** Null outside selection mode. */
  selectedCount: number | null;
  onSelect: () => void;
  onCancel: () => void;
}

export function GalleryHeader({
  hasPhotos,
  selectedCount,
  onSelect,
  onCancel,
}: GalleryHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isPicking, importPhoto } = usePhotoImport();
  const isSelecting = selectedCount !== null;
  return (
    <LargeTitle
      title={
        isSelecting
          ? t("gallery.selectedCount", { count: selectedCount })
          : t("tabs.gallery")
      }
    >
      {!isSelecting && (
        <HeaderButton
          aria-label={t("common.importPhoto")}
          disabled={isPicking}
          onPress={importPhoto}
        >
          {isPicking ? <Spinner /> : <Icon name="add" size={22} />}
        </HeaderButton>
      )}
      {(hasPhotos || isSelecting) && (
        <HeaderButton onPress={isSelecting ? onCancel : onSelect}>
          <AppText variant="strongLabel" isCompact style={styles.label}>
            {t(isSelecting ? "common.cancel" : "gallery.select")}
          </AppText>
        </HeaderButton>
      )}
    </LargeTitle>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  label: { paddingHorizontal: 16 },
});
