import { shareAsync } from "expo-sharing";
import Share from "react-native-share";

import type { ShareSheet } from "../lib/photos/shareSheet";

const MIME_TYPE = "image/jpeg";

export const shareSheet: ShareSheet = {
  async sharePhotos(uris) {
    if (uris.length === 1) {
      // `urls` always sends ACTION_SEND_MULTIPLE, which fewer Android apps accept.
      await shareAsync(uris[0], { mimeType: MIME_TYPE });
    } else {
      // The FileProvider of react-native-share cannot serve the documents directory.
      await Share.open({ urls: uris, type: MIME_TYPE, failOnCancel: false });
    }
  },
};
