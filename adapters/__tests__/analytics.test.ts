import type { AnalyticsEvent } from "../../lib/analytics/analytics";
import { analytics } from "../analytics";

const ANALYTICS_URL = "https://analytics.example/events";
const EVENT: AnalyticsEvent = {
  name: "capture_saved",
  sceneId: "food",
  styleId: "fresh",
  installId: "install-1",
};

const fetchMock = jest.fn();

beforeEach(() => {
  globalThis.fetch = fetchMock.mockReset().mockResolvedValue({ ok: true });
  process.env.EXPO_PUBLIC_ANALYTICS_URL = ANALYTICS_URL;
});

it("posts JSON to EXPO_PUBLIC_ANALYTICS_URL", async () => {
  await analytics.sendEvent(EVENT);

  expect(fetchMock.mock.calls).toMatchObject([
    [
      ANALYTICS_URL,
      { method: "POST", headers: { "Content-Type": "application/json" } },
    ],
  ]);
});

it("sends no cookies", async () => {
  await analytics.sendEvent(EVENT);

  expect(fetchMock.mock.calls[0][1].credentials).toBe("omit");
});

it("sends only the four event fields", async () => {
  const eventWithExtraField = { ...EVENT, styledPath: "photos/a.jpg" };

  await analytics.sendEvent(eventWithExtraField);

  expect(JSON.parse(fetchMock.mock.calls[0][1].body)).toEqual(EVENT);
});

it("sends nothing when EXPO_PUBLIC_ANALYTICS_URL is unset", async () => {
  delete process.env.EXPO_PUBLIC_ANALYTICS_URL;

  await analytics.sendEvent(EVENT);

  expect(fetchMock).not.toHaveBeenCalled();
});

it("rejects on an error status", async () => {
  fetchMock.mockResolvedValue({ ok: false, status: 503 });

  await expect(analytics.sendEvent(EVENT)).rejects.toThrow("status 503");
});
