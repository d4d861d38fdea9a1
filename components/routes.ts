import {
  useNavigation,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { ImportInput } from "../lib/import/importSource";

export type TabRoutes = {
  Camera: undefined;
  Gallery: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Restyle: ImportInput;
  PhotoDetail: { photoId: string };
  Paywall: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
