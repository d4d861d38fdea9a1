import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { classifySaveFailure } from "../../lib/capture/classifySaveFailure";
import { getSourcePath } from "../../lib/capture/jobStorage";
import { createId } from "../../lib/createId";
import type { Photo } from "../../lib/photos/photo";
import { discardPaths } from "../../lib/storage/discardFiles";
import type { StyleId } from "../../lib/styling/styles";
import { useAppCore } from "../AppCoreContext";
import { useStackNavigation } from "../routes";
import type { RestyleSource } from "./useRestyleSource";

interface RestyleSave {
  isSaving: boolean;
  savePhoto: (styleId: StyleId) => Promise<void>;
}

/** Saves the source as a new photo, then opens that photo. */
export function useRestyleSave({
  uri,
  isReducedCopy,
}: RestyleSource): RestyleSave {
  const { captureSaver, noticeStore, services } = useAppCore();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const [isSaving, setIsSaving] = useState(false);
  const [savedPhotoId, setSavedPhotoId] = useState<string | null>(null);

  useEffect(() => {
    // After a purchase, the Paywall closes first.
    if (savedPhotoId !== null && isFocused)
      navigation.popTo("PhotoDetail", { photoId: savedPhotoId });
  }, [isFocused, navigation, savedPhotoId]);

  /** The capture gets its own copy, so the screen still works after a discard. */
  async function saveCopy(styleId: StyleId): Promise<Photo[]> {
    const { fileStore } = services;
    const pressedAt = new Date();
    const copyPath = getSourcePath(createId());
    try {
      await fileStore.copyFile(uri, copyPath);
    } catch (error) {
      noticeStore.showNotice(classifySaveFailure(error, fileStore));
      await discardPaths(fileStore, [copyPath]);
      return [];
    }
    return captureSaver.saveCapture({
      source: "import",
      styleId,
      frameUris: [fileStore.resolveUri(copyPath)],
      isBurst: false,
      isReducedCopy,
      pressedAt,
    });
  }

  async function savePhoto(styleId: StyleId): Promise<void> {
    setIsSaving(true);
    const photo = (await saveCopy(styleId)).at(0);
    if (photo === undefined) setIsSaving(false);
    else setSavedPhotoId(photo.id);
  }

  return { isSaving, savePhoto };
}
