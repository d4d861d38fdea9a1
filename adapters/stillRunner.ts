import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from "react-native-worklets";

import type { SourceRequest } from "../lib/rendering/exportRunner";
import {
  renderStill,
  type Still,
  type StillRunner,
} from "../lib/rendering/renderStill";
import {
  compileStyleEffects,
  type StyleEffects,
} from "../lib/rendering/styleEffects";
import { decodeImage } from "./decodeImage";

declare global {
  /** A global of the still runtime, since a worklet cannot assign a captured variable. */
  var stillEffects: StyleEffects | undefined;
}

function renderStillOnThread(request: SourceRequest): Still {
  "worklet";
  globalThis.stillEffects ??= compileStyleEffects();
  return renderStill(decodeImage, globalThis.stillEffects, request);
}

/** The first request starts the thread. Skia's host objects return from it by reference. */
export function createStillRunner(): StillRunner {
  let runtime: WorkletRuntime | undefined;
  return {
    async runStill(request) {
      runtime ??= createWorkletRuntime({ name: "still" });
      return runOnRuntimeAsync(runtime, renderStillOnThread, request);
    },
  };
}
