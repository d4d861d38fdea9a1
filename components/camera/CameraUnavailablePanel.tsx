import { useBottomTabBarHeight } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FIXED_COLORS } from "../../lib/theme";
import { ImportLink } from "../restyle/ImportLink";
import { AppSymbol } from "../ui/AppSymbol";
import { MessagePanel } from "../ui/MessagePanel";

interface CameraUnavailablePanelProps {
  title: string;
  message: string;
  action: ReactNode;
}

export function CameraUnavailablePanel({
  title,
  message,
  action,
}: CameraUnavailablePanelProps): ReactNode {
  const paddingBottom = useBottomTabBarHeight();
  return (
    <>
      <LinearGradient
        colors={[
          FIXED_COLORS.brandBlack,
          FIXED_COLORS.brandNavy,
          FIXED_COLORS.black,
        ]}
        locations={[0, 0.3, 0.8]}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.content, { paddingBottom }]}>
        <MessagePanel
          illustration={
            <View style={styles.tile}>
              <AppSymbol size={50} />
            </View>
          }
          title={title}
          message={message}
        >
          {action}
          <ImportLink />
        </MessagePanel>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  tile: {
    padding: 23,
    borderRadius: 28,
    backgroundColor: FIXED_COLORS.faintWhite,
  },
});
