import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";

import { getSceneStyles, type Style } from "../../lib/catalog/styles";
import { logger } from "../../lib/logger";
import type { PreviewImage } from "../../lib/rendering/previewRenderer";
import type { FileUri } from "../../lib/storage/fileStore";
import { FIXED_COLORS, RADIUS, SHADOW } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { useStylePreviews } from "../styledPhoto/useStylePreviews";
import { AppSymbol } from "../ui/AppSymbol";

const PREVIEW_LONG_EDGE = 512;
const FADE_IN_MS = 200;
const SCREEN_HEIGHT_FRACTION = 0.225;
const MAXIMUM_HEIGHT = 240;

export interface HeroPhoto {
  unstyledUri: FileUri;
  style: Style;
}

/** Shows `style` in front, between the other two styles of its scene. */
function StyleCards({ unstyledUri, style }: HeroPhoto): ReactNode {
  const { previewRenderer } = useAppCore();
  const [preview, setPreview] = useState<PreviewImage | null>(null);
  const previewUris = useStylePreviews(preview, style.sceneId, false);

  useEffect(() => {
    previewRenderer
      .renderUnstyledPreview(unstyledUri, PREVIEW_LONG_EDGE)
      .then(setPreview, (error: unknown) =>
        logger.info("Failed to render the Paywall's photo", { error }),
      );
  }, [previewRenderer, unstyledUri]);

  const [leftStyle, rightStyle] = getSceneStyles(style.sceneId).filter(
    ({ id }) => id !== style.id,
  );
  const cards = [
    { id: leftStyle.id, placement: styles.leftCard },
    { id: rightStyle.id, placement: styles.rightCard },
    { id: style.id, placement: null },
  ];
  return (
    <>
      <Image
        source={preview?.uri}
        blurRadius={40}
        cachePolicy="none"
        transition={FADE_IN_MS}
        style={styles.background}
      />
      {cards.map(({ id, placement }) => (
        <View key={id} style={[styles.card, placement]}>
          <Image
            source={previewUris[id]}
            cachePolicy="none"
            transition={FADE_IN_MS}
            style={styles.cardImage}
          />
        </View>
      ))}
    </>
  );
}

export function PaywallHero({ photo }: { photo: HeroPhoto | null }): ReactNode {
  const height = Math.min(
    MAXIMUM_HEIGHT,
    useSafeAreaFrame().height * SCREEN_HEIGHT_FRACTION,
  );
  return (
    <View aria-hidden style={[styles.hero, { height }]}>
      <LinearGradient
        colors={[FIXED_COLORS.brandNavy, FIXED_COLORS.brandBlack]}
        style={StyleSheet.absoluteFill}
      />
      {photo === null ? (
        <AppSymbol size={height * 0.44} />
      ) : (
        <StyleCards {...photo} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  // The overhang hides the faded edge of the blur.
  background: { position: "absolute", inset: -60, opacity: 0.8 },
  card: {
    position: "absolute",
    height: "82%",
    aspectRatio: 3 / 4,
    borderRadius: RADIUS.choice,
    borderWidth: 2,
    borderColor: FIXED_COLORS.white,
    backgroundColor: FIXED_COLORS.brandNavy,
    boxShadow: SHADOW,
  },
  leftCard: {
    transform: [
      { translateX: "-69%" },
      { translateY: 6 },
      { rotate: "-9deg" },
      { scale: 0.9 },
    ],
  },
  rightCard: {
    transform: [
      { translateX: "69%" },
      { translateY: 6 },
      { rotate: "9deg" },
      { scale: 0.9 },
    ],
  },
  cardImage: { flex: 1, borderRadius: RADIUS.button },
});
