import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type Route,
} from "@react-navigation/native";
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

/** Every other screen has a photo at its top. */
const LIST_SCREEN_NAMES = ["Gallery", "Settings", "Privacy", "Licenses"];

interface StackLayoutProps {
  /** The top route of the stack. */
  route: Route<string>;
  children: ReactNode;
}

function StackLayout({ route, children }: StackLayoutProps): ReactNode {
  const screenName = getFocusedRouteNameFromRoute(route) ?? route.name;
  return (
    <NoticeLayout isOverPhoto={!LIST_SCREEN_NAMES.includes(screenName)}>
      <DoubleTapGuard layoutKey={route.key} style={styles.screens}>
        {children}
      </DoubleTapGuard>
    </NoticeLayout>
  );
}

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
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ state, children }) => (
          <StackLayout route={state.routes[state.index]}>
            {children}
          </StackLayout>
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
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
