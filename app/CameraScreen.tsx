import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CameraUnavailablePanel } from "../components/camera/CameraUnavailablePanel";
import { CameraView } from "../components/camera/CameraView";
import { useCameraAccess } from "../components/camera/useCameraAccess";
import { OpenSettingsButton } from "../components/notices/OpenSettingsButton";
import { Button } from "../components/ui/Button";
import { LoadingPanel } from "../components/ui/LoadingPanel";
import { Screen } from "../components/ui/Screen";
import { logger } from "../lib/logger";

export function CameraScreen(): ReactNode {
  const { t } = useTranslation();
  const access = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);

  const handleError = useCallback((error: Error) => {
    logger.error("The camera session failed", { error });
    setHasFailed(true);
  }, []);

  function renderContent(): ReactNode {
    if (access === "prompting")
      return <LoadingPanel label={t("camera.starting")} />;
    if (access === "denied") {
      return (
        <CameraUnavailablePanel
          title={t("camera.deniedTitle")}
          message={t("camera.deniedMessage")}
          action={<OpenSettingsButton variant="primary" />}
        />
      );
    }
    if (hasFailed) {
      return (
        <CameraUnavailablePanel
          title={t("camera.errorTitle")}
          message={t("camera.errorMessage")}
          action={
            <Button
              label={t("common.tryAgain")}
              onPress={() => setHasFailed(false)}
            />
          }
        />
      );
    }
    return <CameraView onError={handleError} />;
  }

  return <Screen isAlwaysDark>{renderContent()}</Screen>;
}
