import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";

import { useColors } from "../ui/appearance";

/** The content below a header. A divider appears between them once it scrolls. */
export function PageScrollView(props: ScrollViewProps): ReactNode {
  const { strongBorder, transparent } = useColors();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <ScrollView
      scrollEventThrottle={16}
      style={[
        styles.page,
        { borderColor: isScrolled ? strongBorder : transparent },
      ]}
      onScroll={({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > 0)
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  page: { borderTopWidth: StyleSheet.hairlineWidth },
});
