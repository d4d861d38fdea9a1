import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import { fitSize, type Size } from "../../lib/imaging/size";
import { RADIUS } from "../../lib/theme";
import { ComparisonDivider } from "./ComparisonDivider";
import {
  ComparisonLayers,
  type ComparisonLayersProps,
} from "./ComparisonLayers";

/** Leaves room for the labels and the handle on a panorama or a tall screenshot. */
const MINIMUM_SIZE: Size = { width: 170, height: 130 };

/** Fits `imageSize` into `bounds`, then extends each edge to `MINIMUM_SIZE`. */
export function getComparisonSize(imageSize: Size, bounds: Size): Size {
  const { width, height } = fitSize(imageSize, bounds);
  return {
    width: Math.max(width, MINIMUM_SIZE.width),
    height: Math.max(height, MINIMUM_SIZE.height),
  };
}

/** `before` and `after` on either side of a divider that the user drags. */
export function Comparison(
  props: Omit<ComparisonLayersProps, "position">,
): ReactNode {
  const position = useSharedValue(0.5);
  return (
    <View style={[styles.card, props.size]}>
      <ComparisonLayers {...props} position={position} />
      {props.isComparing && (
        <ComparisonDivider size={props.size} position={position} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden", borderRadius: RADIUS.sheet },
});
