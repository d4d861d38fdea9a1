import { getGlobalLiteRtPromise, loadLiteRt } from "@litertjs/core";
import { readFileSync } from "node:fs";
import path from "node:path";
import { TextDecoder } from "node:util";

import type { ModelRuntime } from "../lib/detection/modelRuntime";
import { compileLiteRtModel } from "./liteRtModel";

export const BUNDLED_MODEL_PATH = path.resolve(
  __dirname,
  "../assets/models/scene-classifier.tflite",
);

const WASM_DIRECTORY = path.resolve(
  require.resolve("@litertjs/core/package.json"),
  "../wasm",
);

/** LiteRT's progress log, and its reports that Node has no NPU and no WebGPU. */
const STARTUP_MESSAGE_PATTERN = /^INFO: |NPU accelerator|default WebGPU device/;

/**
 * Node's equivalent of a web worker's `importScripts`, through which LiteRT
 * evaluates the Emscripten script that defines the global `ModuleFactory`.
 */
function importScripts(scriptPath: string): void {
  // The script decodes UTF-16, which Expo's global TextDecoder in Jest cannot.
  const scope = { require, __dirname: path.dirname(scriptPath), TextDecoder };
  const evaluateScript = new Function(
    ...Object.keys(scope),
    `${readFileSync(scriptPath, "utf8")}\nreturn ModuleFactory;`,
  );
  Object.assign(globalThis, {
    ModuleFactory: evaluateScript(...Object.values(scope)),
  });
}

/** Loads LiteRT's WebAssembly build on the first call. */
export async function loadLiteRtInNode(): Promise<void> {
  const previousLoad = getGlobalLiteRtPromise();
  if (previousLoad) {
    await previousLoad;
    return;
  }
  const { warn } = console;
  function printWarning(message: unknown, ...details: unknown[]): void {
    if (!STARTUP_MESSAGE_PATTERN.test(String(message))) {
      warn(message, ...details);
    }
  }
  Object.assign(globalThis, {
    self: globalThis,
    importScripts,
    Module: { printErr: printWarning },
  });
  console.warn = printWarning;
  try {
    await loadLiteRt(WASM_DIRECTORY);
  } finally {
    console.warn = warn;
  }
}

export const nodeModelRuntime: ModelRuntime = {
  async loadModel() {
    await loadLiteRtInNode();
    return compileLiteRtModel(new Uint8Array(readFileSync(BUNDLED_MODEL_PATH)));
  },
};
