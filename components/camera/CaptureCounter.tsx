import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Pill } from "../ui/Pill";
import { usePlan } from "../usePlan";

/** Shows nothing if the plan has no daily limit. */
export function CaptureCounter(): ReactNode {
  const { t } = useTranslation();
  const { remainingCounts, usageDate } = usePlan();
  const count = remainingCounts.camera;
  if (usageDate === null) return null;
  return (
    <Pill
      label={t("camera.capturesLeft", { count })}
      color={count === 0 ? "warning" : "white"}
      fill={count === 0 ? "strongControlOverPhoto" : "controlOverPhoto"}
    />
  );
}
