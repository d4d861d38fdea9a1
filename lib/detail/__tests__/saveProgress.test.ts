import {
  createCapture,
  createFrame,
  discardFailedJobs,
  launchAndSaveCapture,
} from "../../../test/captureDriver";
import { phone } from "../../../test/testPhone";
import type { AppCore } from "../../appCore";
import { getSaveProgress } from "../saveProgress";

function getProgress({ exportQueue, shotStore }: AppCore) {
  return getSaveProgress(
    "shot",
    exportQueue.jobs.getState(),
    shotStore.state.getState(),
  );
}

describe("getSaveProgress", () => {
  it("is saving before the camera has delivered a frame", async () => {
    const core = await phone.launchCore();
    core.shotStore.addShot("shot");
    expect(getProgress(core)).toBe("saving");
  });

  it("is saving while a frame awaits its export", async () => {
    const core = await phone.launchCore();
    const writer = core.captureSaver.startCapture(
      createCapture({ id: "shot" }),
    );
    await writer.addFrame(createFrame());
    expect(getProgress(core)).toBe("saving");
  });

  it("ignores other shots", async () => {
    const core = await phone.launchCore();
    core.shotStore.addShot("other");
    expect(getProgress(core)).toBe("none");
  });

  it("is none after a shot ends without a frame", async () => {
    const core = await phone.launchCore();
    core.shotStore.addShot("shot");
    core.shotStore.updateShot("shot", { status: "ended" });
    expect(getProgress(core)).toBe("none");
  });

  it("is failed after the export fails", async () => {
    phone.disk.isFullFor = (target) => target.startsWith("photos/");
    expect(getProgress(await launchAndSaveCapture({ id: "shot" }))).toBe(
      "failed",
    );
  });

  it("is none after the failed job is discarded", async () => {
    phone.disk.isFullFor = (target) => target.startsWith("photos/");
    const core = await launchAndSaveCapture({ id: "shot" });
    await discardFailedJobs(core);
    expect(getProgress(core)).toBe("none");
  });
});
