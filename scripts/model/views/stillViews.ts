import {
  preprocessFrame,
  readCameraFrame,
  UPRIGHT_ASPECT_RATIO,
} from "./cameraFrame";
import { applyLighting, applyMotionBlur } from "./degradation";

/** The model's input for two framings of one photo. */
interface Framings {
  /** A frame with the photo's orientation. */
  matching: Uint8Array;
  upright: Uint8Array;
}

interface StillCondition {
  name: string;
  renderView(framings: Framings): Uint8Array;
}

const CAMERA_SHORT_EDGE = 720;

export const STILL_CONDITIONS: StillCondition[] = [
  { name: "Unaltered", renderView: ({ matching }) => matching },
  { name: "Cropped to an upright 3:4", renderView: ({ upright }) => upright },
  {
    name: "9 px of horizontal motion blur",
    renderView: ({ matching }) => applyMotionBlur(matching, 9, 0),
  },
  {
    name: "One stop less light",
    renderView: ({ matching }) =>
      applyLighting(matching, { exposureStops: -1 }),
  },
  {
    name: "Upright, 5 px of blur, two stops less light, warm cast",
    renderView: ({ upright }) =>
      applyLighting(applyMotionBlur(upright, 5, Math.PI / 4), {
        exposureStops: -2,
        warmthStops: 0.5,
      }),
  },
];

/** Yields the model's input for each of `STILL_CONDITIONS`. */
export async function* generateStillViews(
  filePath: string,
): AsyncGenerator<Uint8Array> {
  const framings = {
    matching: preprocessFrame(
      await readCameraFrame(filePath, CAMERA_SHORT_EDGE),
    ),
    upright: preprocessFrame(
      await readCameraFrame(filePath, CAMERA_SHORT_EDGE, UPRIGHT_ASPECT_RATIO),
    ),
  };
  yield* STILL_CONDITIONS.map(({ renderView }) => renderView(framings));
}
