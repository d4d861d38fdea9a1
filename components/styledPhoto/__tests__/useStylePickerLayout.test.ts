import { renderHook } from "@testing-library/react-native";

import { createWrapper } from "../../../test/renderComponent";
import { useStylePickerLayout } from "../useStylePickerLayout";

it.each([
  ["en", [0, 122, 244]],
  ["ar", [244, 122, 0]],
] as const)(
  "orders the cells in the reading direction of %s",
  (language, expectedOffsets) => {
    const { result } = renderHook(useStylePickerLayout, {
      wrapper: createWrapper(language),
    });
    expect(result.current.cellRects).toEqual(
      expectedOffsets.map((x) => ({ x, y: 0, width: 114, height: 66 })),
    );
  },
);
