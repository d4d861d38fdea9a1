import {
  useNavigation,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { SceneId } from "../lib/catalog/scenes";
import type { ImportInput } from "../lib/import/importSource";

export type TabRoutes = {
  Camera: undefined;
  Gallery: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Restyle: ImportInput;
  PhotoDetail: {
    photoId: string;
    /** The Gallery's filter, which also limits the photos to swipe through. */
    sceneId?: SceneId | null;
    /** Set when Restyle has just saved a picked file. */
    isNewImport?: boolean;
  };
  Paywall: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Route>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
