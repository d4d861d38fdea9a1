import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { NoticeLayout } from "../components/notices/NoticeLayout";
import type { StackRoutes } from "../components/routes";
import {
  useColors,
  useIsDark,
  useLayoutDirection,
} from "../components/ui/appearance";
import { DoubleTapGuard } from "../components/ui/DoubleTapGuard";
import { LicensesScreen } from "./LicensesScreen";
import { PaywallScreen } from "./PaywallScreen";
import { PhotoDetailScreen } from "./PhotoDetailScreen";
import { PrivacyScreen } from "./PrivacyScreen";
import { RestyleScreen } from "./RestyleScreen";
import { TabNavigator } from "./TabNavigator";
import { useBackgroundTasks } from "./useBackgroundTasks";

const Stack = createNativeStackNavigator<StackRoutes>();

/** On iOS 26 a swipe anywhere goes back by default, which would take over the divider. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };
/** A sideways slide would contradict the swipe down that closes Photo Detail. */
const FADE = {
  ...EDGE_SWIPE_ONLY,
  animation: "fade",
  animationDuration: 200,
} as const;
const SLIDE_FROM_BOTTOM = {
  ...EDGE_SWIPE_ONLY,
  animation: "slide_from_bottom",
  animationDuration: 300,
} as const;

export function RootNavigator(): ReactNode {
  const { border, card, page } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useIsDark(),
    colors: { ...DefaultTheme.colors, background: page, border, card },
  };
  useBackgroundTasks();

  return (
    <NavigationContainer theme={theme} direction={useLayoutDirection()}>
      <NoticeLayout>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          layout={({ state, children }) => (
            <DoubleTapGuard
              layoutKey={state.routes[state.index].key}
              style={styles.screens}
            >
              {children}
            </DoubleTapGuard>
          )}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="PhotoDetail"
            component={PhotoDetailScreen}
            options={FADE}
          />
          <Stack.Screen
            name="Restyle"
            component={RestyleScreen}
            options={SLIDE_FROM_BOTTOM}
          />
          <Stack.Screen
            name="Paywall"
            component={PaywallScreen}
            options={SLIDE_FROM_BOTTOM}
          />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </Stack.Navigator>
      </NoticeLayout>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
