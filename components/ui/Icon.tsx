import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { SceneId } from "../../lib/catalog/scenes";
import type { ColorName } from "../../lib/theme";
import { useColors, useLayoutDirection } from "./appearance";

export type IconName = keyof typeof Ionicons.glyphMap;

export const SCENE_ICONS: Record<SceneId, IconName> = {
  general: "aperture",
  food: "restaurant",
  portrait: "person",
  travel: "airplane",
  pet: "paw",
  night: "moon",
  street: "walk",
  event: "musical-notes",
};

const DIRECTIONAL_ICONS: IconName[] = [
  "chevron-back",
  "chevron-forward",
  "open-outline",
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({
  name,
  size = 20,
  color = "text",
}: IconProps): ReactNode {
  const colors = useColors();
  const isMirrored =
    useLayoutDirection() === "rtl" && DIRECTIONAL_ICONS.includes(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
