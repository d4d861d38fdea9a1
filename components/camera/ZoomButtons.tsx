import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  useAnimatedReaction,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { CameraSession } from "../../lib/camera/camera";
import {
  getSelectedZoomStep,
  listZoomSteps,
  roundZoom,
} from "../../lib/camera/zoom";
import { convertToLatinDigits } from "../../lib/localization/rightToLeftText";
import type { RadioOption } from "../ui/Radio";
import { SegmentedControl } from "../ui/SegmentedControl";
import { UprightView } from "./UprightView";

const ZOOM_DURATION_MS = 180;

interface ZoomButtonsProps {
  session: CameraSession;
  zoom: SharedValue<number>;
}

/** Shortens "0.5" to ".5". U+200E keeps the point on the left in Arabic. */
function formatStep(factor: number, language: string): string {
  const text = convertToLatinDigits(factor.toLocaleString(language));
  return text.replace(/^0\./, "\u200E.");
}

/** The selected button shows the current zoom, also between steps. */
export function ZoomButtons({ session, zoom }: ZoomButtonsProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [currentZoom, setCurrentZoom] = useState(1);
  useAnimatedReaction(
    () => roundZoom(zoom.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setCurrentZoom, current);
    },
  );
  const steps = listZoomSteps(session);
  const selectedStep = getSelectedZoomStep(steps, currentZoom);

  function createOption(step: number): RadioOption<number> {
    const isSelected = step === selectedStep;
    const factor = isSelected ? currentZoom : roundZoom(step);
    return {
      value: step,
      label: isSelected
        ? t("camera.zoomFactor", { zoom: factor })
        : formatStep(factor, i18n.language),
      accessibilityLabel: t("camera.zoom", { zoom: factor }),
    };
  }

  if (steps.length === 1) return null;
  return (
    <SegmentedControl
      isCompact
      label={t("camera.zoomGroup")}
      options={steps.map(createOption)}
      selectedValue={selectedStep}
      renderLabel={(text) => <UprightView>{text}</UprightView>}
      onSelect={(step) =>
        zoom.set(withTiming(step, { duration: ZOOM_DURATION_MS }))
      }
    />
  );
}
