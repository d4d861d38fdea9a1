import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { usePhotoImport } from "./usePhotoImport";

export function ImportLink(): ReactNode {
  const { t } = useTranslation();
  const { isPicking, importPhoto } = usePhotoImport();
  return (
    <Button
      label={t("common.importPhoto")}
      variant="text"
      isBusy={isPicking}
      onPress={importPhoto}
    />
  );
}
