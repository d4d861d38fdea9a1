import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../ui/AppText";
import { usePlan } from "../usePlan";

/** A free user's counter, or a paid user's warning that the source `isDownscaled`. */
export function RestyleFootnote({
  isDownscaled,
}: {
  isDownscaled: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { remainingCounts, status } = usePlan();
  const text = {
    free: t("restyle.importsLeft", { count: remainingCounts.import }),
    unverified: t("paywall.unverifiedTitle"),
    pro: isDownscaled ? t("restyle.reducedSource") : null,
  }[status];
  if (text === null) return null;
  const isAtLimit = status === "free" && remainingCounts.import === 0;
  return (
    <AppText
      variant="caption"
      color={isAtLimit || status === "unverified" ? "warning" : "secondaryText"}
      isCentered
      isCompact
      numberOfLines={2}
    >
      {text}
    </AppText>
  );
}
