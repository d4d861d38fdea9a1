import { expect, test as baseTest } from "@playwright/test";

import { selectLanguage } from "../../lib/localization/languages";
import { PreviewPage } from "./PreviewPage";

/** Without a GPU, a test's time grows with the number of styled pixels. */
const DEFAULT_QUERY = "frameRate=2&photoLongEdge=32";

/** What Chromium and LiteRT report on a machine without a GPU. */
const SOFTWARE_RENDERER_MESSAGE =
  /GPU stall due to ReadPixels|No available adapters|Failed to create default WebGPU device/;

/** Reanimated says so in development when Reduce Motion is on. */
const REDUCED_MOTION_MESSAGE = /Reduced motion setting is enabled/;

/** FlashList's sticky headers request the native driver, which a browser lacks. */
const NATIVE_DRIVER_MESSAGE = /`useNativeDriver` is not supported/;

/** Every test also fails on a console warning or on a request to another origin. */
export const test = baseTest.extend<{ app: PreviewPage }>({
  app: async ({ baseURL, locale, page }, runTest) => {
    const consoleMessages: string[] = [];
    const outgoingRequests: string[] = [];
    page.on("pageerror", (error) => consoleMessages.push(String(error)));
    page.on("console", (message) => {
      const isProblem = ["warning", "error"].includes(message.type());
      const isExpected = [
        SOFTWARE_RENDERER_MESSAGE,
        REDUCED_MOTION_MESSAGE,
        NATIVE_DRIVER_MESSAGE,
      ].some((pattern) => pattern.test(message.text()));
      if (isProblem && !isExpected) consoleMessages.push(message.text());
    });
    page.on("request", (request) => {
      const isAssetRequest =
        request.method() === "GET" && new URL(request.url()).origin === baseURL;
      if (!isAssetRequest)
        outgoingRequests.push(`${request.method()} ${request.url()}`);
    });

    await runTest(
      new PreviewPage(page, selectLanguage([locale!]), DEFAULT_QUERY),
    );

    expect(consoleMessages, "console warnings and errors").toEqual([]);
    expect(outgoingRequests, "requests that leave the app").toEqual([]);
  },
});
