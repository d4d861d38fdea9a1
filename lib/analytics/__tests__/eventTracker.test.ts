import { saveCapture } from "../../../test/captureDriver";
import { phone } from "../../../test/testPhone";

async function launchWithAnalytics() {
  const core = await phone.launchCore();
  await core.settingsStore.updateSettings({ analyticsEnabled: true });
  return core;
}

it("sends nothing by default", async () => {
  await saveCapture(await phone.launchCore());
  expect(phone.analytics.events).toEqual([]);
});

it("sends only the name, scene, style and install id after opt-in", async () => {
  await saveCapture(await launchWithAnalytics(), { styleId: "fresh" });
  expect(phone.analytics.events).toEqual([
    {
      name: "capture_saved",
      sceneId: "food",
      styleId: "fresh",
      installId: expect.stringMatching(/^[\w-]{21}$/),
    },
  ]);
});

it("deletes the install id on opt-out", async () => {
  await (
    await launchWithAnalytics()
  ).settingsStore.updateSettings({ analyticsEnabled: false });
  expect(phone.getStoredValue("scenetone/settings").installId).toBeNull();
});

it("saves normally when an event fails", async () => {
  jest
    .spyOn(phone.analytics, "sendEvent")
    .mockRejectedValue(new Error("Network request failed"));
  expect(await saveCapture(await launchWithAnalytics())).toHaveLength(1);
});
