import { getStyle } from "../../../../lib/catalog/styles";
import { NEUTRAL_UNIFORMS, NO_CORRECTION } from "../../../../test/neutralStyle";
import { createCpuRenderer } from "../../../photos/photoRenderer";
import { MAXIMUM_CODE, type Channels } from "../../color";
import { readLut } from "../../lutFile";
import { createStyleResponse } from "../styleResponse";
import { FOLIAGE, getMonkTones, GRADIENTS, SKY } from "../swatches";

/** One code of dither and half a code of rounding. */
const TOLERANCE_CODES = 1.5;

function getRgbaCodes(color: Channels) {
  return [...color, 1].map((value) => value * MAXIMUM_CODE);
}

it("predicts the output of the app's shader", async () => {
  const style = {
    ...getStyle("cinema"),
    ...NEUTRAL_UNIFORMS,
    contrast: 0.4,
    correction: NO_CORRECTION,
  };
  const colors = [...getMonkTones(1, 10), ...GRADIENTS.flat(), SKY, FOLIAGE];
  const pixels = Uint8Array.from(colors.flatMap(getRgbaCodes), Math.round);
  const [rendered] = await createCpuRenderer()(
    { width: colors.length, height: 1, pixels },
    [style],
  );

  const { transform } = createStyleResponse(
    style.contrast,
    await readLut(style.id),
  );

  const errors = colors
    .map(transform)
    .flatMap(getRgbaCodes)
    .map((code, index) => Math.abs(code - rendered.pixels[index]));
  expect(Math.max(...errors)).toBeLessThanOrEqual(TOLERANCE_CODES);
});
