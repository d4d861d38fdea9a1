import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DARK_COLORS, RADIUS, type ColorName } from "../../lib/theme";
import type { PhotoImport } from "../restyle/usePhotoImport";
import { Icon } from "../ui/Icon";
import { Spinner } from "../ui/Spinner";
import { Touchable } from "../ui/Touchable";
import { useSinglePress } from "../ui/useSinglePress";

export function ImportButton({
  isPicking,
  importPhoto,
  fill,
}: PhotoImport & { fill: ColorName }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t("common.importPhoto")}
      aria-busy={isPicking}
      disabled={isPicking}
      style={{ borderRadius: RADIUS.pill, backgroundColor: DARK_COLORS[fill] }}
      onPress={useSinglePress(importPhoto)}
    >
      {isPicking ? (
        <Spinner color="white" />
      ) : (
        <Icon name="add" size={26} color="white" />
      )}
    </Touchable>
  );
}
