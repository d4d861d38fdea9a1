import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isBurst, type PhotoGroup } from "../../lib/photos/bursts";
import { useAppCore } from "../AppCoreContext";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";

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
  const burstLine =
    burstFrameCount > 0
      ? `${t("gallery.deleteBurstFrames", { count: burstFrameCount })}\n`
      : "";

  return (
    <ConfirmationSheet
      title={t("gallery.deleteTitle", { count })}
      message={burstLine + t("gallery.deleteMessage")}
      confirmLabel={t("gallery.deleteConfirm", { count })}
      visible={visible}
      onConfirm={() => gallerySelection.runTask("delete", selectedGroups)}
      onClose={onClose}
    />
  );
}
