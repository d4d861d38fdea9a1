import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import type { ColorName } from "../../lib/theme";
import { useColors } from "./appearance";

/** Decorative: the control or text beside it tells screen readers what is busy. */
export function Spinner({
  color = "secondaryText",
}: {
  color?: ColorName;
}): ReactNode {
  return <ActivityIndicator aria-hidden color={useColors()[color]} />;
}
