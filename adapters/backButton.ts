import { BackHandler } from "react-native";

import type { BackButton } from "../lib/backButton";

export const backButton: BackButton = {
  interceptPress(listener) {
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
