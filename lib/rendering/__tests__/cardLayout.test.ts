import * as fc from "fast-check";

import { CARD_SIZE, FOOTER_RECT, getCardLayout } from "../cardLayout";

describe("getCardLayout", () => {
  it("stacks a landscape photo at the card's full width", () => {
    expect(getCardLayout({ width: 4000, height: 3000 })).toMatchObject({
      beforePanel: { x: 42, y: 40, width: 996, height: 560 },
      afterPanel: { x: 42, y: 628, width: 996, height: 560 },
    });
  });

  it("puts an upright photo side by side", () => {
    expect(getCardLayout({ width: 3000, height: 4000 })).toMatchObject({
      beforePanel: { x: 40, width: 486, height: 864 },
      afterPanel: { x: 554, width: 486, height: 864 },
    });
  });

  it.each([
    ["square", 1],
    ["panorama", 5],
    ["tall screenshot", 9 / 20],
  ])("shows a %s uncropped", (_name, ratio) => {
    const { imageSize } = getCardLayout({ width: 2000 * ratio, height: 2000 });
    expect(imageSize.width / imageSize.height).toBeCloseTo(ratio, 2);
  });

  it("keeps both panels inside the card and above the footer at any size", () => {
    const edge = fc.integer({ min: 1, max: 30_000 });
    fc.assert(
      fc.property(edge, edge, (width, height) => {
        const { beforePanel, afterPanel } = getCardLayout({ width, height });
        expect(Math.min(beforePanel.x, beforePanel.y)).toBeGreaterThan(0);
        expect(afterPanel.x + afterPanel.width).toBeLessThan(CARD_SIZE.width);
        expect(afterPanel.y + afterPanel.height).toBeLessThanOrEqual(
          FOOTER_RECT.y,
        );
      }),
    );
  });
});
