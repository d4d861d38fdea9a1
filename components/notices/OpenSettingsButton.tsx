import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAppCore } from "../AppCoreContext";
import { Button } from "../ui/Button";
import { useFailureHandlerFactory } from "./useFailureHandlerFactory";

/** Opens the system's settings page for this app. */
export function OpenSettingsButton({
  variant,
}: {
  variant: "primary" | "text";
}): ReactNode {
  const { t } = useTranslation();
  const { systemLinks } = useAppCore().services;
  const createFailureHandler = useFailureHandlerFactory();
  return (
    <Button
      label={t("common.openSettings")}
      variant={variant}
      onPress={() =>
        systemLinks.openAppSettings().catch(createFailureHandler("linkFailed"))
      }
    />
  );
}
