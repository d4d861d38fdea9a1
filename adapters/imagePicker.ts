import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from "expo-image-picker";

import {
  LibraryAccessError,
  type ImagePicker,
} from "../lib/import/imagePicker";
import type { FileUri } from "../lib/storage/fileStore";

/**
 * The system pickers need no permission, but an Android content provider can
 * refuse the picked file. Expo gives that exception no code of its own, only its
 * class name in the message.
 */
function throwPickerError(error: unknown): never {
  const isAccessDenied = String(error).includes("java.lang.SecurityException");
  throw isAccessDenied ? new LibraryAccessError() : error;
}

function getImageUri(result: ImagePickerResult): FileUri | null {
  return result.canceled ? null : (result.assets[0].uri as FileUri);
}

export const imagePicker: ImagePicker = {
  async pickImage() {
    const result = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      // At quality 1 the picker copies the file without decoding it.
      quality: 1,
    }).catch(throwPickerError);
    return getImageUri(result);
  },

  async recoverPickedImage() {
    const result = await getPendingResultAsync().catch(throwPickerError);
    if (result === null) return null;
    if ("code" in result) {
      throwPickerError(new Error(`${result.code}: ${result.message}`));
    }
    return getImageUri(result);
  },
};
