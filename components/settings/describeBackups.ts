import type { TFunction } from "i18next";
import { Platform } from "react-native";

/** Says which backups of the current platform include the gallery. */
export function describeBackups(t: TFunction): string {
  return Platform.OS === "android"
    ? t("privacy.androidBackupBody")
    : t("privacy.iosBackupBody");
}
