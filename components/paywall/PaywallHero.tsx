import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { PendingCapture } from "../../lib/save/pendingCaptures";
import { FIXED_COLORS } from "../../lib/theme";
import { useAppCore } from "../AppCoreContext";
import { AppSymbol } from "../ui/AppSymbol";
import { MeasuredView } from "../ui/MeasuredView";
import { StyleColumns, type HeroPhoto } from "./StyleColumns";

const MAXIMUM_SYMBOL_SIZE = 96;

/** Returns the first frame of `capture`, or else the newest saved photo. */
function useHeroPhoto(capture: PendingCapture | undefined): HeroPhoto | null {
  const { photoStore, services } = useAppCore();
  const photo = useStore(photoStore.state, ({ photos }) => photos.at(0));
  if (capture)
    return { uri: capture.frameUris[0], settings: capture.renderSettings };
  if (!photo) return null;
  return {
    uri: services.fileStore.resolveUri(photo.unstyledPreviewPath),
    settings: photo,
  };
}

/** Takes the height that the rest of the Paywall leaves free. */
export function PaywallHero({
  capture,
}: {
  capture: PendingCapture | undefined;
}): ReactNode {
  const photo = useHeroPhoto(capture);
  return (
    <View aria-hidden style={styles.hero}>
      <LinearGradient
        colors={[FIXED_COLORS.brandNavy, FIXED_COLORS.brandBlack]}
        style={StyleSheet.absoluteFill}
      />
      <MeasuredView style={StyleSheet.absoluteFill}>
        {(size) =>
          photo === null ? (
            <AppSymbol
              size={Math.min(size.height * 0.4, MAXIMUM_SYMBOL_SIZE)}
            />
          ) : (
            <StyleColumns {...photo} size={size} />
          )
        }
      </MeasuredView>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, minHeight: 150, overflow: "hidden" },
});
