import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PhotoVariant } from "../../lib/photos/namedCopy";
import { useAppCore } from "../AppCoreContext";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { ActionButton } from "./ActionButton";
import type { VisiblePhoto } from "./visiblePhoto";

/** Opens a sheet if the photo is in the library or has an original, and else saves it. */
export function SaveButton({ photo, paths }: VisiblePhoto): ReactNode {
  const { t } = useTranslation();
  const { librarySaver } = useAppCore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const { isInLibrary, originalPath } = photo;
  const hasStyledFile = paths.afterPath !== null;
  const hasOriginal =
    originalPath !== null && paths.beforePath === originalPath;

  async function saveVariant(variant: PhotoVariant): Promise<void> {
    setIsSheetOpen(false);
    setIsSaving(true);
    await librarySaver.saveToLibrary(photo, variant);
    setIsSaving(false);
  }

  function handlePress(): void {
    if (isInLibrary || hasOriginal) setIsSheetOpen(true);
    else void saveVariant("styled");
  }

  return (
    <>
      <ActionButton
        icon={isInLibrary ? "checkmark" : "download-outline"}
        label={t(isInLibrary ? "detail.inLibrary" : "common.save")}
        aria-label={
          isInLibrary
            ? `${t("detail.saveToLibrary")}, ${t("detail.inLibrary")}`
            : t("detail.saveToLibrary")
        }
        disabled={isSaving || !(hasStyledFile || hasOriginal)}
        onPress={handlePress}
      />
      <Sheet
        title={t("detail.saveToLibrary")}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {hasStyledFile && (
          <Button
            label={t(isInLibrary ? "detail.saveAgain" : "detail.saveStyled")}
            onPress={() => saveVariant("styled")}
          />
        )}
        {hasOriginal && (
          <Button
            label={t("detail.saveOriginal")}
            variant="text"
            onPress={() => saveVariant("original")}
          />
        )}
      </Sheet>
    </>
  );
}
