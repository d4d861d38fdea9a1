import { PHOTO_KEY_PREFIX } from "../lib/photos/photo";
import type { Services } from "../lib/services";
import { getParameter } from "./previewParameters";

const SLOW_READ_MS = 15_000;

/**
 * For the `disk` values "slow" and "unreadable", delays or rejects each read of a
 * file or of a photo record.
 */
export function injectReadFault(services: Services): Services {
  const fault = getParameter("disk");
  if (fault !== "slow" && fault !== "unreadable") return services;
  const { fileStore, keyValueStore } = services;

  async function simulateFault(): Promise<void> {
    if (fault === "unreadable")
      throw new Error('The disk parameter is "unreadable"');
    await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));
  }

  return {
    ...services,
    fileStore: {
      ...fileStore,
      readBytes: (uri) => simulateFault().then(() => fileStore.readBytes(uri)),
    },
    keyValueStore: {
      ...keyValueStore,
      async multiGet(keys) {
        if (keys.some((key) => key.startsWith(PHOTO_KEY_PREFIX)))
          await simulateFault();
        return keyValueStore.multiGet(keys);
      },
    },
  };
}
