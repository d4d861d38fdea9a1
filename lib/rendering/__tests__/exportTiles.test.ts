import { limitLongEdge } from "../../imaging/size";
import { getExportTiles, TILE_SIDE } from "../exportTiles";

describe.each([
  { width: 1, height: 1, maximumLongEdge: 2048 },
  { width: 2049, height: 1537, maximumLongEdge: 2048 },
  { width: 4032, height: 3024, maximumLongEdge: 2048 },
  { width: 8064, height: 6048, maximumLongEdge: Infinity },
  { width: 35000, height: 2000, maximumLongEdge: 1280 },
])(
  "getExportTiles for $width×$height limited to $maximumLongEdge",
  ({ maximumLongEdge, ...sourceSize }) => {
    const outputSize = limitLongEdge(sourceSize, maximumLongEdge);
    const tiles = getExportTiles({ x: 0, y: 0, ...sourceSize }, outputSize);

    it("covers the output's area", () => {
      const area = tiles.reduce(
        (sum, { outputRect }) => sum + outputRect.width * outputRect.height,
        0,
      );

      expect(area).toBe(outputSize.width * outputSize.height);
    });

    it("needs no texture larger than a tile", () => {
      const edges = tiles
        .flatMap((tile) => [tile.sourceRect, tile.outputRect])
        .flatMap((rect) => [rect.width, rect.height]);

      expect(Math.max(...edges)).toBeLessThanOrEqual(TILE_SIDE);
    });

    it("includes every source column within the filter's radius", () => {
      const radius = sourceSize.width / outputSize.width;

      for (const { sourceRect, outputRect } of tiles) {
        const left = Math.max(0, Math.round((outputRect.x - 0.5) * radius));
        const right = Math.min(
          sourceSize.width,
          Math.round((outputRect.x + outputRect.width + 0.5) * radius - 1e-6),
        );
        expect(sourceRect.x).toBeLessThanOrEqual(left);
        expect(sourceRect.x + sourceRect.width).toBeGreaterThanOrEqual(right);
      }
    });
  },
);
