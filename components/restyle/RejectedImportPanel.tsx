import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  MAXIMUM_IMPORT_MEGABYTES,
  MAXIMUM_IMPORT_MEGAPIXELS,
  type ImportErrorReason,
} from "../../lib/import/prepareImport";
import { Button } from "../ui/Button";
import { IconTile } from "../ui/IconTile";
import { MessagePanel } from "../ui/MessagePanel";
import { usePhotoImport } from "./usePhotoImport";

export function RejectedImportPanel({
  reason,
}: {
  reason: ImportErrorReason;
}): ReactNode {
  const { t } = useTranslation();
  const { isPicking, importPhoto } = usePhotoImport();
  return (
    <MessagePanel
      illustration={<IconTile icon="image" tint="warning" size={96} />}
      title={t("restyle.rejectedTitle")}
      message={t(`restyle.rejections.${reason}`, {
        megapixels: MAXIMUM_IMPORT_MEGAPIXELS,
        megabytes: MAXIMUM_IMPORT_MEGABYTES,
      })}
    >
      <Button
        label={t("restyle.chooseAnother")}
        isBusy={isPicking}
        onPress={importPhoto}
      />
    </MessagePanel>
  );
}
