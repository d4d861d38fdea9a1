import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Style } from "../../lib/catalog/styles";
import { useIsNarrow } from "../ui/appearance";
import { Pill } from "../ui/Pill";

interface StyleLabelProps {
  photoStyle: Style;
  isSelected: boolean;
  maximumWidth: number;
}

/** A free style's label becomes two pills if it exceeds `maximumWidth`. */
export function StyleLabel({
  photoStyle,
  isSelected,
  maximumWidth,
}: StyleLabelProps): ReactNode {
  const { t } = useTranslation();
  const [singlePillWidth, setSinglePillWidth] = useState(0);
  const name = t(photoStyle.labelKey);
  const pillProps = {
    color: isSelected ? "textOnWhite" : "white",
    fill: isSelected ? "white" : "controlOverPhoto",
    isSmall: useIsNarrow(),
  } as const;

  if (!photoStyle.isFree) return <Pill label={name} {...pillProps} />;
  if (singlePillWidth > maximumWidth) {
    return (
      <>
        <Pill label={t("paywall.free")} {...pillProps} />
        <Pill label={name} {...pillProps} />
      </>
    );
  }
  return (
    <View
      style={styles.unconstrained}
      onLayout={({ nativeEvent }) =>
        setSinglePillWidth(nativeEvent.layout.width)
      }
    >
      <Pill label={`${name} · ${t("paywall.free")}`} {...pillProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Lets the pill exceed its column, so that it is measured without wrapping.
  unconstrained: { marginHorizontal: -100, paddingHorizontal: 4 },
});
