import { getStyle } from "../../../../lib/catalog/styles";
import { MAXIMUM_CODE, type Channels } from "../../color";
import { readLut } from "../../lutFile";
import { renderStyle } from "../../styleRenderer";
import { createStyleResponse } from "../styleResponse";
import { FOLIAGE, getMonkTones, GRADIENTS, SKY } from "../swatches";

/** One code of dither and half a code of rounding. */
const TOLERANCE_CODES = 1.5;

function getRgbaCodes(color: Channels) {
  return [...color, 1].map((value) => value * MAXIMUM_CODE);
}

it("predicts the output of the app's shader", async () => {
  const style = { ...getStyle("cinema"), grain: 0, vignette: 0 };
  const colors = [...getMonkTones(1, 10), ...GRADIENTS.flat(), SKY, FOLIAGE];
  const pixels = Uint8Array.from(colors.flatMap(getRgbaCodes), Math.round);
  const rendered = await renderStyle(
    { width: colors.length, height: 1, pixels },
    style,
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
