import { Image } from "expo-image";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { RenderSettings } from "../../lib/catalog/renderSettings";
import { getSceneStyles, getStyle } from "../../lib/catalog/styles";
import { getCropRect } from "../../lib/imaging/aspectRatio";
import type { Size } from "../../lib/imaging/size";
import { logger } from "../../lib/logger";
import type { PreviewImage } from "../../lib/rendering/previewRenderer";
import type { FileUri } from "../../lib/storage/fileStore";
import { CROSS_FADE_MS, FIXED_COLORS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { useStylePreviews } from "../styledPhoto/useStylePreviews";
import { useIsNarrow, useLayoutDirection } from "../ui/appearance";
import { Pill } from "../ui/Pill";

const PREVIEW_LONG_EDGE = 1280;

export interface HeroPhoto {
  /** An unstyled file. */
  uri: FileUri;
  settings: RenderSettings;
}

/** Covers `size` with one photo, each third of it in another style of its scene. */
export function StyleColumns({
  uri,
  settings: { styleId, aspectRatio },
  size,
}: HeroPhoto & { size: Size }): ReactNode {
  const { t } = useTranslation();
  const { previewRenderer } = useAppCore();
  const isNarrow = useIsNarrow();
  const { sceneId } = getStyle(styleId);
  const [preview, setPreview] = useState<PreviewImage | null>(null);
  const previewUris = useStylePreviews(preview, sceneId, false);
  const columnOffset = size.width / (useLayoutDirection() === "rtl" ? -3 : 3);
  const { width, height } = preview ?? { width: 3, height: 4 };
  const crop = getCropRect({ width, height }, aspectRatio);
  const scale = Math.max(size.width / crop.width, size.height / crop.height);

  useEffect(() => {
    previewRenderer
      .renderUnstyledPreview(uri, PREVIEW_LONG_EDGE)
      .then(setPreview, (error: unknown) =>
        logger.info("Failed to render the Paywall's photo", { error }),
      );
  }, [previewRenderer, uri]);

  return (
    <View style={styles.columns}>
      {getSceneStyles(sceneId).map(({ id, labelKey, isFree }, index) => (
        <View key={id} style={styles.column}>
          <Image
            source={previewUris[id]}
            cachePolicy="none"
            transition={CROSS_FADE_MS}
            style={{
              position: "absolute",
              width: width * scale,
              height: height * scale,
              transform: [{ translateX: (1 - index) * columnOffset }],
            }}
          />
          <View style={[styles.overlay, index > 0 && styles.divider]}>
            <Pill
              label={
                isFree
                  ? t("paywall.freeStyle", { style: t(labelKey) })
                  : t(labelKey)
              }
              color={id === styleId ? "textOnWhite" : "white"}
              fill={id === styleId ? "white" : "controlOverPhoto"}
              isSmall={isNarrow}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { position: "absolute", inset: 0, flexDirection: "row" },
  column: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  overlay: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "flex-end",
    paddingHorizontal: 3,
    paddingBottom: 10,
  },
  divider: { borderStartWidth: 2, borderColor: FIXED_COLORS.white },
});
