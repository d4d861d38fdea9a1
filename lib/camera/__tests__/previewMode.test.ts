import { createPreviewMonitor, reducePreviewMode } from "../previewMode";

it.each([
  ["starting", "frameDrawn", "styled"],
  ["starting", "framesStalled", "plain"],
  ["starting", "sessionFailed", "plain"],
  ["styled", "framesStalled", "plain"],
  ["styled", "sessionFailed", "failed"],
  ["styled", "sessionStopped", "styled"],
  ["plain", "frameDrawn", "plain"],
  ["plain", "sessionFailed", "failed"],
  ["plain", "sessionStopped", "starting"],
  ["failed", "framesStalled", "failed"],
  ["failed", "sessionStopped", "failed"],
] as const)("reduces %s and %s to %s", (mode, event, expectedMode) => {
  expect(reducePreviewMode(mode, event)).toBe(expectedMode);
});

describe("the watchdog", () => {
  beforeEach(() => jest.useFakeTimers());

  it("selects the plain preview 2 s after the last sample", () => {
    const monitor = createPreviewMonitor();
    monitor.startWatchdog();
    jest.advanceTimersByTime(1500);
    monitor.reportEvent("frameDrawn");
    jest.advanceTimersByTime(1999);
    expect(monitor.mode.getState()).toBe("styled");
    jest.advanceTimersByTime(1);
    expect(monitor.mode.getState()).toBe("plain");
  });

  it("counts from 0 again after it was stopped", () => {
    const monitor = createPreviewMonitor();
    const stopWatchdog = monitor.startWatchdog();
    jest.advanceTimersByTime(1500);
    stopWatchdog();
    monitor.startWatchdog();
    jest.advanceTimersByTime(1500);
    expect(monitor.mode.getState()).toBe("starting");
  });
});
