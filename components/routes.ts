import {
  useNavigation,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

import type { Photo } from "../lib/photos/photo";
import type { FileUri } from "../lib/storage/fileStore";

/** The Restyle screen takes ownership of the temporary file at `pickedUri`. */
export type RestyleInput = { pickedUri: FileUri } | { photo: Photo };

export type TabRoutes = {
  Camera: undefined;
  Gallery: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Restyle: RestyleInput;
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
