import { Dimensions } from "react-native";

import { createGrayJpeg } from "../../../test/skiaFixtures";
import { phone } from "../../../test/testPhone";
import { loadStill } from "../loadStill";

afterEach(() => jest.restoreAllMocks());

it.each([
  { width: 390, height: 844, scale: 3, expected: 1560 },
  { width: 900, height: 1440, scale: 2, expected: 2048 },
])(
  "limits the long edge to $expected px in a $width pt window at scale $scale",
  async ({ expected, ...window }) => {
    jest.spyOn(Dimensions, "get").mockReturnValue({ ...window, fontScale: 1 });
    const uri = phone.disk.createTemporaryFile(
      createGrayJpeg({ width: 3000, height: 8 }),
    );

    const still = await loadStill(uri, null, phone.createServices());

    expect(still.size.width).toBe(expected);
  },
);
