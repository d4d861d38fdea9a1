import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CameraUnavailablePanel } from "../components/camera/CameraUnavailablePanel";
import { CameraView } from "../components/camera/CameraView";
import { useCameraAccess } from "../components/camera/useCameraAccess";
import { useCameraControls } from "../components/camera/useCameraControls";
import { OpenSettingsButton } from "../components/notices/OpenSettingsButton";
import { DoubleTapGuard } from "../components/ui/DoubleTapGuard";
import { LoadingPanel } from "../components/ui/LoadingPanel";
import { Screen } from "../components/ui/Screen";

export function CameraScreen(): ReactNode {
  const { t } = useTranslation();
  const access = useCameraAccess();
  const controls = useCameraControls();
  const [sessionIndex, setSessionIndex] = useState(0);

  return (
    <DoubleTapGuard layoutKey={sessionIndex} style={StyleSheet.absoluteFill}>
      <Screen isAlwaysDark>
        {access === "prompting" && (
          <LoadingPanel label={t("camera.starting")} />
        )}
        {access === "denied" && (
          <CameraUnavailablePanel
            title={t("camera.deniedTitle")}
            message={t("camera.deniedMessage")}
            action={<OpenSettingsButton variant="primary" />}
          />
        )}
        {access === "granted" && (
          <CameraView
            key={sessionIndex}
            controls={controls}
            onRetry={() => setSessionIndex(sessionIndex + 1)}
          />
        )}
      </Screen>
    </DoubleTapGuard>
  );
}
