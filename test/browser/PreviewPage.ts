import type { Locator, Page } from "@playwright/test";
import type { TFunction } from "i18next";
import path from "node:path";

import type { SceneId } from "../../lib/catalog/scenes";
import type { StyleId } from "../../lib/catalog/styles";
import { createI18n } from "../../lib/localization/createI18n";
import type { Language } from "../../lib/localization/languages";

type Role = Parameters<Page["getByRole"]>[0];
type PickedFile = string | { name: string; mimeType: string; buffer: Buffer };

export function getSamplePath(sampleName: string): string {
  return path.join(__dirname, `../../dev/sample-photos/${sampleName}.jpg`);
}

/** Drives the browser preview as a user would, by role and accessible name. */
export class PreviewPage {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    language: Language = "en",
  ) {
    this.t = createI18n(language).t;
  }

  getControl(name: string, role: Role = "button"): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text: string): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async openApp(query = ""): Promise<void> {
    await this.page.goto(`/?${query}`);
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
    await this.page
      .getByRole("button", {
        name: this.t("camera.shutter"),
        exact: true,
        disabled: false,
      })
      .dispatchEvent("click");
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

  async importFile(file: PickedFile): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.pressButton(this.t("common.importPhoto")),
    ]);
    await fileChooser.setFiles(file);
  }
}
