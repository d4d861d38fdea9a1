import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { parseAsLocalTime } from "../../lib/localTime";
import type { Photo } from "../../lib/photos/photo";
import type { Tint } from "../../lib/theme";
import { AppText } from "../ui/AppText";
import { SCENE_ICONS, type IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";

interface InformationRowProps {
  icon: IconName;
  tint: Tint;
  label: string;
  value: string;
}

function InformationRow({
  icon,
  tint,
  label,
  value,
}: InformationRowProps): ReactNode {
  return (
    <View accessible role="listitem" style={styles.row}>
      <IconTile icon={icon} tint={tint} />
      <View style={styles.texts}>
        <AppText variant="control">{label}</AppText>
        <AppText color="secondaryText">{value}</AppText>
      </View>
    </View>
  );
}

export function PhotoInformation({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const { width, height, sceneId } = photo;
  return (
    <View role="list">
      <InformationRow
        icon={SCENE_ICONS[sceneId]}
        tint="link"
        label={t("scenePicker.title")}
        value={t(`scenes.${sceneId}`)}
      />
      <InformationRow
        icon="color-palette"
        tint="violet"
        label={t("stylePicker.title")}
        value={t(`styles.${photo.styleId}`)}
      />
      <InformationRow
        icon="calendar"
        tint="warning"
        label={t("detail.captureDate")}
        value={t("detail.dateAndTime", {
          date: parseAsLocalTime(photo.capturedAt),
        })}
      />
      <InformationRow
        icon="expand"
        tint="link"
        label={t("detail.size")}
        value={t("detail.dimensions", { width, height })}
      />
      <InformationRow
        icon="copy"
        tint="success"
        label={t("detail.original")}
        value={t(
          photo.originalPath === null ? "detail.notKept" : "detail.kept",
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 8,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
});
