import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "./AppText";

interface MessagePanelProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children: ReactNode;
}

/** Fills a screen with an empty, denied or error state. */
export function MessagePanel({
  illustration,
  title,
  message,
  children,
}: MessagePanelProps): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.panel}
    >
      {illustration}
      <View style={styles.texts}>
        <AppText role="heading" variant="subheadline" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 20,
    padding: 24,
  },
  texts: { maxWidth: 300, gap: 8 },
  actions: { width: "100%", maxWidth: 280, gap: 4 },
});
