import sharp from "sharp";

import type { SampleName } from "../../../dev/samplePhotos";
import { getSamplePath } from "../PreviewPage";
import type { Scenarios } from "./scenario";

/** Crops a sample photo, all of which are 3:4, to `width` by `height` pixels. */
export async function createCroppedFile(
  sampleName: SampleName,
  width: number,
  height: number,
) {
  const buffer = await sharp(getSamplePath(sampleName))
    .resize(width, height)
    .toBuffer();
  return { name: "cropped.jpg", mimeType: "image/jpeg", buffer };
}

export const RESTYLE_SCENARIOS: Scenarios = {
  "restyle: free user": {
    query: "cameraPermission=denied&importCount=1",
    async runScenario(app, onStateReached) {
      await app.importFile(getSamplePath("travel-1"));
      await app.waitForText(app.t("comparison.after"));
      await onStateReached("restyle");
      await app.selectStyle("sand");
      await app
        .getControl(app.t("comparison.photo"), "radio")
        .or(app.getControl(app.t("comparison.compare"), "switch"))
        .click();
      await onStateReached("restyle-locked-photo");
    },
  },
  "restyle: paid user": {
    query: "cameraPermission=denied&plan=pro&disk=full",
    async runScenario(app, onStateReached) {
      await app.importFile(getSamplePath("food-2"));
      await app.selectStyle("linen");
      await onStateReached("restyle-paid");
      await app.pressButton(app.t("common.save"));
      await app.waitForText(app.t("notices.diskFull"));
      await onStateReached("restyle-save-failed");
    },
  },
  "restyle: rejected file at the limit": {
    query: "cameraPermission=denied&importCount=5",
    async runScenario(app, onStateReached) {
      await app.importFile({
        name: "notes.jpg",
        mimeType: "image/jpeg",
        buffer: Buffer.from("Not an image"),
      });
      await app.waitForText(app.t("restyle.rejectedTitle"));
      await onStateReached("restyle-rejected");
      await app.importFile(
        await createCroppedFile("travel-1", 400, 300),
        app.t("restyle.chooseAnother"),
      );
      await app.waitForText(app.t("comparison.after"));
      await onStateReached("restyle-limit");
    },
  },
};
