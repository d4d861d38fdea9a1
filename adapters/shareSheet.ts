import { shareAsync } from "expo-sharing";

import type { ShareSheet } from "../lib/photos/shareSheet";

export const shareSheet: ShareSheet = {
  sharePhoto: (uri) => shareAsync(uri, { mimeType: "image/jpeg" }),
};
