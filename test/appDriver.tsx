import { Image as SkiaImage } from "@shopify/react-native-skia";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, PixelRatio, type AppStateStatus } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { App } from "../app/App";
import { Icon, type IconName } from "../components/ui/Icon";
import { DOUBLE_TAP_TIMEOUT_MS } from "../components/ui/useSinglePress";
import { phone } from "./testPhone";

export const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 54, right: 0, bottom: 34, left: 0 },
};

const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  // Keeps the viewfinder's surface small enough to draw on the CPU.
  jest.spyOn(PixelRatio, "get").mockReturnValue(0.1);
  AppState.currentState = "active";
  jest
    .spyOn(AppState, "addEventListener")
    .mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
});

/** Runs `action`, then whatever it causes that waits for no timer. */
export function runAction(action: () => unknown) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function launchApp(services = phone.createServices()) {
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
}

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  await runAction(() =>
    [...appStateListeners].forEach((listener) => listener(status)),
  );
}

export function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

export function getButtonIcons(name: string): IconName[] {
  return getButton(name)
    .findAllByType(Icon)
    .map(({ props }) => props.name);
}

export async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }), {
    timeStamp: performance.now(),
  });
  await advanceTime(0);
}

/** Waits until a sheet that just opened, or a button just pressed, accepts a press. */
export function waitForDoubleTapTimeout() {
  return advanceTime(DOUBLE_TAP_TIMEOUT_MS);
}

export async function openTab(name: string) {
  fireEvent.press(screen.getByLabelText(name));
  await advanceTime(0);
}

export async function importImage(bytes?: Uint8Array) {
  phone.setNextPickedImage(bytes);
  await pressControl("Import a photo");
}

/** Holds the shutter past the burst delay and returns the function that releases it. */
export async function startBurst() {
  const shutter = getButton("Shutter");
  fireEvent(shutter, "pressIn");
  fireEvent(shutter, "longPress");
  await advanceTime(0);
  return async () => {
    fireEvent(shutter, "pressOut");
    await advanceTime(200);
  };
}

/** Returns the image on the viewfinder's canvas, the widest of the screen's canvases. */
export function getViewfinderImage() {
  return screen
    .UNSAFE_getAllByType(SkiaImage)
    .find(({ props }) => props.width === 390)!
    .props.image.get();
}
