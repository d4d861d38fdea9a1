import { Platform } from "react-native";

/** The key of the text that says which of this platform's backups hold the gallery. */
export const BACKUP_NOTE_KEY =
  Platform.OS === "android"
    ? "privacy.androidBackupBody"
    : "privacy.iosBackupBody";
