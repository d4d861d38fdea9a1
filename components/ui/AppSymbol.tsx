import { Image } from "expo-image";
import type { ReactNode } from "react";

import symbol from "../../assets/images/symbol.png";

export function AppSymbol({ size }: { size: number }): ReactNode {
  return (
    <Image aria-hidden source={symbol} style={{ width: size, height: size }} />
  );
}
