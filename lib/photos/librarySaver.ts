import pLimit from "p-limit";

import { logger } from "../logger";
import type { NoticeStore } from "../notices";
import type { SettingsStore } from "../settings/settingsStore";
import type { DocumentPath, FileStore } from "../storage/fileStore";
import type { DeviceLibrary } from "./deviceLibrary";

/** Copies photos to the device library. Outcomes are reported as notices. */
export interface LibrarySaver {
  saveToLibrary(path: DocumentPath): Promise<void>;
  /** Does nothing if Auto-save is off. A refusal turns Auto-save off. */
  autoSaveToLibrary(path: DocumentPath): Promise<void>;
  /** Turns Auto-save on only if the user grants library access. */
  setAutoSave(isOn: boolean): Promise<void>;
}

export function createLibrarySaver(
  {
    deviceLibrary,
    fileStore,
  }: { deviceLibrary: DeviceLibrary; fileStore: FileStore },
  settingsStore: SettingsStore,
  noticeStore: NoticeStore,
): LibrarySaver {
  // The frames of a burst wait for the first one's permission prompt.
  const runExclusively = pLimit(1);

  async function addToLibrary(
    path: DocumentPath,
  ): Promise<"addedToLibrary" | "libraryAccessDenied" | "addToLibraryFailed"> {
    try {
      if (!(await deviceLibrary.requestAddPermission()))
        return "libraryAccessDenied";
      await deviceLibrary.addPhoto(fileStore.resolveUri(path));
      return "addedToLibrary";
    } catch (error) {
      logger.error("Failed to add a photo to the device library", {
        path,
        error,
      });
      return "addToLibraryFailed";
    }
  }

  async function saveToLibrary(path: DocumentPath): Promise<void> {
    noticeStore.showNotice(await addToLibrary(path));
  }

  async function autoSaveToLibrary(path: DocumentPath): Promise<void> {
    if (!settingsStore.state.getState().autoSaveToLibrary) return;
    const outcome = await addToLibrary(path);
    if (outcome === "libraryAccessDenied") {
      await settingsStore.updateSettings({ autoSaveToLibrary: false });
      noticeStore.showNotice("autoSaveDenied");
    } else if (outcome === "addToLibraryFailed") {
      noticeStore.showNotice(outcome);
    }
  }

  async function setAutoSave(isOn: boolean): Promise<void> {
    if (isOn && !(await deviceLibrary.requestAddPermission())) {
      noticeStore.showNotice("libraryAccessDenied");
    } else {
      await settingsStore.updateSettings({ autoSaveToLibrary: isOn });
    }
  }

  return {
    setAutoSave,
    saveToLibrary: (path) => runExclusively(saveToLibrary, path),
    autoSaveToLibrary: (path) => runExclusively(autoSaveToLibrary, path),
  };
}
