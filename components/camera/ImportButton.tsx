import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FIXED_COLORS, RADIUS } from "../../lib/theme";
import { usePhotoImport } from "../restyle/usePhotoImport";
import { Icon } from "../ui/Icon";
import { Spinner } from "../ui/Spinner";
import { Touchable } from "../ui/Touchable";

export function ImportButton(): ReactNode {
  const { t } = useTranslation();
  const { isPicking, importPhoto } = usePhotoImport();
  return (
    <Touchable
      aria-label={t("common.importPhoto")}
      aria-busy={isPicking}
      disabled={isPicking}
      style={styles.button}
      onPress={importPhoto}
    >
      {isPicking ? (
        <Spinner color="white" />
      ) : (
        <>
          <Icon name="image-outline" size={23} color="white" />
          <View style={styles.badge}>
            <Icon name="add" size={12} color="textOnWhite" />
          </View>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 50,
    height: 50,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.faintWhite,
  },
  badge: {
    position: "absolute",
    top: 8,
    end: 6,
    width: 14,
    height: 14,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.white,
  },
});
