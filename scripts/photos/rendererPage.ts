// Runs in Chromium, where Skia's offscreen surfaces use WebGL.
import { fromByteArray, toByteArray } from "base64-js";

import { loadSkia } from "../headless/browserSkia";
import { createBitmapStyler } from "./bitmapStyler";

const rendererPage = {
  loadingStyler: loadSkia().then(createBitmapStyler),
  fromByteArray,
  toByteArray,
};

declare global {
  interface Window {
    rendererPage: typeof rendererPage;
  }
}

window.rendererPage = rendererPage;
