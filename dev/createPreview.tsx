import { dir } from "i18next";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from "react-native-safe-area-context";
import { useStore } from "zustand";

import { App } from "../app/App";
import { mountControlPanel } from "./controlPanel/mountControlPanel";
import { createPreviewServices } from "./createPreviewServices";
import { injectReadFault } from "./injectReadFault";
import { observeLanguage } from "./observeLanguage";
import { getParameter } from "./previewParameters";
import { createSubjectSelector } from "./subjectSelector";

const HOME_BUTTON_PHONE_MAXIMUM_HEIGHT = 736;
const HOME_BUTTON_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const EDGE_TO_EDGE_INSETS = { top: 54, right: 0, bottom: 34, left: 0 };

/** Returns the root component: the app with stand-ins and a phone's safe area. */
export async function createPreview(): Promise<() => ReactNode> {
  const subjectSelector = createSubjectSelector(getParameter("sample"));
  for (const type of ["pointerdown", "click", "keydown"])
    document.body.addEventListener(type, subjectSelector.stopTour, {
      capture: true,
      once: true,
    });
  mountControlPanel(subjectSelector);

  const previewServices = injectReadFault(
    await createPreviewServices(subjectSelector),
  );
  const observer = await observeLanguage(previewServices.keyValueStore);
  const services = {
    ...previewServices,
    keyValueStore: observer.keyValueStore,
  };

  return function Preview() {
    // Renders again when the window, and with it the body, is resized.
    useWindowDimensions();
    const { clientWidth: width, clientHeight: height } = document.body;
    const language = useStore(observer.language);
    // A browser mirrors its layout and selects CJK fonts by these attributes.
    const localeAttributes = { lang: language, dir: dir(language) };
    return (
      <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
        <SafeAreaInsetsContext
          value={
            height > HOME_BUTTON_PHONE_MAXIMUM_HEIGHT
              ? EDGE_TO_EDGE_INSETS
              : HOME_BUTTON_INSETS
          }
        >
          <View style={{ flex: 1 }} {...localeAttributes}>
            <App services={services} />
          </View>
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    );
  };
}
