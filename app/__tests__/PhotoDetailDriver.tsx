import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { Text } from "react-native";

import { AppCoreContext } from "../../components/AppCoreContext";
import { NoticeLayout } from "../../components/notices/NoticeLayout";
import type { StackRoutes } from "../../components/routes";
import type { AppCore } from "../../lib/appCore";
import {
  advanceTime,
  pressControl,
  waitForDoubleTapTimeout,
} from "../../test/appDriver";
import { renderComponent } from "../../test/renderComponent";
import { phone } from "../../test/testPhone";
import { PhotoDetailScreen } from "../PhotoDetailScreen";

const Stack = createNativeStackNavigator<StackRoutes>();

function PreviousScreen() {
  return <Text>Previous screen</Text>;
}

/** Renders Photo Detail without the other screens, which are slow to mount. */
export async function renderPhotoDetail(
  core: AppCore,
  params: StackRoutes["PhotoDetail"],
) {
  const routes = [{ name: "Tabs" }, { name: "PhotoDetail", params }];
  renderComponent(
    <AppCoreContext value={core}>
      <NavigationContainer initialState={{ routes }}>
        <NoticeLayout isOverPhoto>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={PreviousScreen} />
            <Stack.Screen name="PhotoDetail" component={PhotoDetailScreen} />
          </Stack.Navigator>
        </NoticeLayout>
      </NavigationContainer>
    </AppCoreContext>,
  );
  await advanceTime(0);
}

/** Opens the newest photo of `phone.seedPhotos`. */
export async function openSeededPhoto(
  params: Partial<StackRoutes["PhotoDetail"]> = {},
) {
  const core = await phone.launchCore();
  await core.photoStore.loadAllPhotos();
  await renderPhotoDetail(core, { photoId: "seeded-0", ...params });
  return core;
}

export async function pressSheetButton(
  openerName: string | RegExp,
  buttonName: string,
) {
  await pressControl(openerName);
  await waitForDoubleTapTimeout();
  await pressControl(buttonName);
}

export function showOlderPhoto() {
  fireEvent(screen.getByRole("img"), "accessibilityAction", {
    nativeEvent: { actionName: "older" },
  });
}

export function getImages(path: string | null) {
  return screen
    .UNSAFE_queryAllByType(Image)
    .filter(({ props }) => props.source === phone.disk.documentsUri + path);
}

export function getSharedFileNames() {
  return phone.shareSheet.sharePhotos.mock.calls.flatMap(([uris]) =>
    uris.map((uri) => uri.split("/").at(-1)),
  );
}
