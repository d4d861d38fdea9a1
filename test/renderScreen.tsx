import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import { AppCoreContext } from "../components/AppCoreContext";
import type { AppCore } from "../lib/appCore";
import { advanceTime } from "./appDriver";
import { renderComponent } from "./renderComponent";

const Stack = createNativeStackNavigator();

/** Renders one screen over `core`, which is much faster than `launchApp`. */
export async function renderScreen(component: ComponentType, core: AppCore) {
  renderComponent(
    <AppCoreContext value={core}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Screen" component={component} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppCoreContext>,
  );
  await advanceTime(0);
}
