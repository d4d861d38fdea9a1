import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { CameraUnavailablePanel } from "./CameraUnavailablePanel";
import type { CameraFault } from "./useLiveCamera";

interface CameraFaultPanelProps {
  fault: CameraFault;
  onRetry: () => void;
}

export function CameraFaultPanel({
  fault,
  onRetry,
}: CameraFaultPanelProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CameraUnavailablePanel
      title={t("camera.errorTitle")}
      message={t(
        fault === "failed"
          ? "camera.errorMessage"
          : `camera.unavailable.${fault}`,
      )}
      action={<Button label={t("common.tryAgain")} onPress={onRetry} />}
    />
  );
}
