import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "../ui/ConfirmationSheet";

interface DeletionSheetProps extends Omit<
  ComponentProps<typeof ConfirmationSheet>,
  "message"
> {
  /** The message's first line. Null if no burst is affected. */
  burstNote: string | null;
}

/** Asks before photos are deleted. */
export function DeletionSheet({
  burstNote,
  ...sheetProps
}: DeletionSheetProps): ReactNode {
  const { t } = useTranslation();
  const message = t("gallery.deleteMessage");
  return (
    <ConfirmationSheet
      message={burstNote === null ? message : `${burstNote}\n${message}`}
      {...sheetProps}
    />
  );
}
