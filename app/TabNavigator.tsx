import Ionicons from "@expo/vector-icons/Ionicons";
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { useAppCore } from "../components/AppCoreContext";
import type { TabRoutes } from "../components/routes";
import { useColors } from "../components/ui/appearance";
import { DoubleTapGuard } from "../components/ui/DoubleTapGuard";
import { DARK_COLORS, FONT_FAMILY, TAB_BAR_HEIGHT } from "../lib/theme";
import { CameraScreen } from "./CameraScreen";
import { GalleryScreen } from "./GalleryScreen";
import { SettingsScreen } from "./SettingsScreen";
import { useAutomaticNavigation } from "./useAutomaticNavigation";

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  const isSelecting = useStore(
    useAppCore().gallerySelection.state,
    ({ selectedIds }) => selectedIds !== null,
  );
  useAutomaticNavigation();

  function getTabOptions(
    tab: "camera" | "gallery" | "settings",
    icon: "camera" | "grid" | "settings",
  ): BottomTabNavigationOptions {
    return {
      title: t(`tabs.${tab}`),
      // The default label appends an English ", tab, 1 of 3" on iOS.
      tabBarAccessibilityLabel: t(`tabs.${tab}`),
      tabBarIcon: ({ color, focused }) => (
        <Ionicons
          aria-hidden
          name={focused ? icon : `${icon}-outline`}
          size={23}
          color={color}
        />
      ),
    };
  }

  return (
    <Tab.Navigator
      // The tabs replace the buttons of the Gallery's selection when it ends.
      layout={({ children }) => (
        <DoubleTapGuard layoutKey={isSelecting} style={styles.screens}>
          {children}
        </DoubleTapGuard>
      )}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height }],
      }}
    >
      <Tab.Screen
        name="Camera"
        component={CameraScreen}
        options={{
          ...getTabOptions("camera", "camera"),
          tabBarActiveTintColor: colors.white,
          tabBarInactiveTintColor: DARK_COLORS.secondaryText,
          tabBarStyle: [styles.tabBar, styles.floatingTabBar, { height }],
        }}
      />
      <Tab.Screen
        name="Gallery"
        component={GalleryScreen}
        options={{
          ...getTabOptions("gallery", "grid"),
          ...(isSelecting && { tabBarStyle: { display: "none" } }),
        }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions("settings", "settings")}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  tabBar: { elevation: 0 },
  floatingTabBar: {
    position: "absolute",
    borderTopWidth: 0,
    backgroundColor: DARK_COLORS.transparent,
  },
  label: {
    fontFamily: FONT_FAMILY,
    fontSize: 11,
    lineHeight: 15,
    fontWeight: "500",
  },
});
