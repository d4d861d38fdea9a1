import type { Locator, Page } from "@playwright/test";
import type { TFunction } from "i18next";
import path from "node:path";
import sharp from "sharp";

import type { SampleName } from "../../dev/samplePhotos";
import type { SceneId } from "../../lib/catalog/scenes";
import type { StyleId } from "../../lib/catalog/styles";
import { createI18n } from "../../lib/localization/createI18n";
import type { Language } from "../../lib/localization/languages";
import { readBitmap, type Bitmap } from "../bitmap";

type Point = { x: number; y: number };
type Role = Parameters<Page["getByRole"]>[0];
type PickedFile = string | { name: string; mimeType: string; buffer: Buffer };

export function getSamplePath(sampleName: SampleName): string {
  return path.join(__dirname, `../../dev/sample-photos/${sampleName}.jpg`);
}

/** Waits until `locator` is at rest and takes pointer events, then returns its center. */
export async function getCenter(locator: Locator): Promise<Point> {
  await locator.hover();
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drives the browser preview as a user would, by role and accessible name. */
export class PreviewPage {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    language: Language = "en",
    private readonly defaultQuery = "",
  ) {
    this.t = createI18n(language).t;
  }

  getControl(name: string, role: Role = "button"): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text: string): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getGalleryTiles(): Locator {
    return this.page.getByRole("button", {
      name: new RegExp(
        `^${this.t("gallery.photo", { scene: "", date: new Date() }).match(/.+?\p{P}/u)}`,
      ),
    });
  }

  async openApp(query = ""): Promise<void> {
    await this.page.goto(`/?${query}&${this.defaultQuery}`);
    await this.getControl(this.t("tabs.camera"), "tab").waitFor();
  }

  openTab(tab: "camera" | "gallery" | "settings"): Promise<void> {
    return this.getControl(this.t(`tabs.${tab}`), "tab").click();
  }

  pressButton(name: string): Promise<void> {
    return this.getControl(name).click();
  }

  /** Sends one event, because a mouse click on a busy machine can count as a long press. */
  async pressShutter(): Promise<void> {
    const shutter = this.page.getByRole("button", {
      name: this.t("camera.shutter"),
      exact: true,
      disabled: false,
    });
    await shutter.waitFor();
    // react-native-web enables a Pressable in an effect, after its element.
    await this.page.evaluate(
      () =>
        new Promise((resolve) =>
          requestIdleCallback(resolve, { timeout: 2000 }),
        ),
    );
    await shutter.dispatchEvent("click");
  }

  selectStyle(styleId: StyleId): Promise<void> {
    return this.page
      .getByRole("radio", { name: this.t(`styles.${styleId}`) })
      .click();
  }

  waitForText(text: string): Promise<void> {
    return this.getText(text).first().waitFor();
  }

  waitForScene(sceneId: SceneId): Promise<void> {
    return this.getControl(
      this.t("scenePicker.automaticScene", {
        scene: this.t(`scenes.${sceneId}`),
      }),
    ).waitFor();
  }

  async importFile(
    file: PickedFile,
    buttonName: string = this.t("common.importPhoto"),
  ): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.pressButton(buttonName),
    ]);
    await fileChooser.setFiles(file);
  }

  async closeSheet(): Promise<void> {
    const sheet = this.page.getByRole("dialog");
    await sheet.press("Escape");
    await sheet.waitFor({ state: "detached" });
  }

  async dragPointer(start: Point, end: Point): Promise<void> {
    const { mouse } = this.page;
    await mouse.move(start.x, start.y);
    await mouse.down();
    await mouse.move(end.x, end.y, { steps: 10 });
    await mouse.up();
  }

  /** Presses Share in Photo Detail and decodes the file that the preview downloads. */
  async readSharedPhoto(): Promise<Bitmap> {
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.pressButton(this.t("detail.share")),
    ]);
    return readBitmap(sharp(await download.path()));
  }
}
