import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isBurst, type PhotoGroup } from "../../lib/photos/bursts";
import { useAppCore } from "../AppCoreContext";
import { DeletionSheet } from "./DeletionSheet";

interface DeleteSelectionSheetProps {
  selectedGroups: PhotoGroup[];
  visible: boolean;
  onClose: () => void;
}

/** Must stay mounted after selection mode ends, so that it can finish closing. */
export function DeleteSelectionSheet({
  selectedGroups,
  visible,
  onClose,
}: DeleteSelectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { gallerySelection } = useAppCore();
  const count = selectedGroups.flatMap(({ frames }) => frames).length;
  const burstFrameCount = selectedGroups
    .filter(isBurst)
    .flatMap(({ frames }) => frames).length;

  return (
    <DeletionSheet
      title={t("gallery.deleteTitle", { count })}
      burstNote={
        burstFrameCount > 0
          ? t("gallery.deleteBurstFrames", { count: burstFrameCount })
          : null
      }
      confirmLabel={t("gallery.deleteConfirm", { count })}
      visible={visible}
      onConfirm={() => gallerySelection.runTask("delete", selectedGroups)}
      onClose={onClose}
    />
  );
}
