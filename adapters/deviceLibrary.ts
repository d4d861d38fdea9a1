import { Asset, requestPermissionsAsync } from "expo-media-library";
import { Platform } from "react-native";

import type { DeviceLibrary } from "../lib/photos/deviceLibrary";

const SCOPED_STORAGE_API_LEVEL = 30;

export const deviceLibrary: DeviceLibrary = {
  async requestAddPermission() {
    // Scoped storage needs no permission to add a photo, but up to API 32
    // expo-media-library would still prompt for access to all shared storage.
    if (
      Platform.OS === "android" &&
      Platform.Version >= SCOPED_STORAGE_API_LEVEL
    ) {
      return true;
    }
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    return granted;
  },

  async addPhoto(uri) {
    await Asset.create(uri);
  },
};
