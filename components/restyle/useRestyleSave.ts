import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import type { StyleId } from "../../lib/catalog/styles";
import type { Photo } from "../../lib/photos/photo";
import { classifySaveFailure } from "../../lib/save/classifySaveFailure";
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
    let copyUri;
    try {
      copyUri = await fileStore.copyToTemporaryFile(uri, "source.jpg");
    } catch (error) {
      noticeStore.showNotice(classifySaveFailure(error, fileStore));
      return [];
    }
    return captureSaver.saveCapture({
      source: "import",
      styleId,
      frameUris: [copyUri],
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
