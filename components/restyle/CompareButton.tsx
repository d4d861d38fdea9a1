import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../ui/IconButton";

interface CompareButtonProps {
  isComparing: boolean;
  onChange: (isComparing: boolean) => void;
}

/** The title bar's form of `ComparisonToggle`. */
export function CompareButton({
  isComparing,
  onChange,
}: CompareButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      role="switch"
      aria-checked={isComparing}
      label={t("comparison.compare")}
      icon="contrast"
      color={isComparing ? "textOnWhite" : "white"}
      fill={isComparing ? "white" : "controlFill"}
      onPress={() => onChange(!isComparing)}
    />
  );
}
