import { setImmediate as flushPromises } from "node:timers/promises";
import { AppState, Platform, type AppStateStatus } from "react-native";

import type {
  EncodedImage,
  ExportRequest,
  SourceRequest,
} from "../../lib/rendering/exportRunner";
import { restrictToForeground } from "../foregroundExportRunner";

const REQUEST: SourceRequest = {
  sourceBytes: Uint8Array.of(1),
  settings: { aspectRatio: null },
  maximumLongEdge: null,
};
const IMAGE: EncodedImage = { width: 3, height: 4, bytes: Uint8Array.of(2) };
const BLANK_IMAGE: EncodedImage = { ...IMAGE, bytes: Uint8Array.of(0) };

const appStateListeners = new Set<(appState: AppStateStatus) => void>();
const runNativeExport = jest.fn();

function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  [...appStateListeners].forEach((listener) => listener(appState));
}

function createRunner() {
  return restrictToForeground({
    runExport: runNativeExport,
    runConversion: runNativeExport,
  });
}

function runExport() {
  return createRunner().runExport(REQUEST as ExportRequest);
}

beforeEach(() => {
  jest.replaceProperty(Platform, "OS", "ios");
  runNativeExport.mockReset().mockResolvedValue(IMAGE);
  appStateListeners.clear();
  setAppState("active");
  jest
    .spyOn(AppState, "addEventListener")
    .mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
});

it("runs a request once in the foreground", async () => {
  expect(await runExport()).toBe(IMAGE);
  expect(runNativeExport.mock.calls).toEqual([[REQUEST]]);
});

it("rejects with the error of a request that fails in the foreground", async () => {
  runNativeExport.mockRejectedValueOnce(new Error("cannot decode"));

  await expect(runExport()).rejects.toThrow("cannot decode");
});

it("defers a request made in the background until the app returns", async () => {
  setAppState("background");

  const result = runExport();
  await flushPromises();
  expect(runNativeExport).not.toHaveBeenCalled();
  setAppState("active");

  expect(await result).toBe(IMAGE);
});

it("replaces the image of a request that overlapped the background", async () => {
  runNativeExport.mockImplementationOnce(async () => {
    setAppState("background");
    setAppState("active");
    return BLANK_IMAGE;
  });

  expect(await runExport()).toBe(IMAGE);
});

it("repeats a request that failed in the background once the app returns", async () => {
  runNativeExport.mockImplementationOnce(async () => {
    setAppState("background");
    throw new Error("readPixels returned null");
  });

  const result = runExport();
  await flushPromises();
  expect(runNativeExport).toHaveBeenCalledTimes(1);
  setAppState("active");

  expect(await result).toBe(IMAGE);
});

it("does not repeat a request that a system prompt overlapped", async () => {
  runNativeExport.mockImplementationOnce(async () => {
    setAppState("inactive");
    return IMAGE;
  });

  await runExport();

  expect(runNativeExport).toHaveBeenCalledTimes(1);
});

it("removes its app state listeners", async () => {
  setAppState("background");
  const result = runExport();
  setAppState("active");

  await result;

  expect(appStateListeners.size).toBe(0);
});

it("runs a request in the background on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  setAppState("background");

  void runExport();

  expect(runNativeExport).toHaveBeenCalledTimes(1);
});

it("starts no conversion in the background", async () => {
  setAppState("background");

  void createRunner().runConversion(REQUEST);
  await flushPromises();

  expect(runNativeExport).not.toHaveBeenCalled();
});
