import { act, renderHook } from "@testing-library/react-native";

import { createWrapper } from "../../../test/renderComponent";
import { useViewport } from "../useViewport";

function renderWithHiddenControls() {
  const hook = renderHook(useViewport, {
    initialProps: true,
    wrapper: createWrapper(),
  });
  act(() => hook.result.current.toggleControls());
  return hook;
}

it("keeps an expanded photo expanded when a zoom starts", () => {
  const { result } = renderWithHiddenControls();
  act(() => result.current.setZoomed(true));
  expect(result.current.isExpanded).toBe(true);
});

it("shows the controls on a page without a photo", () => {
  const { rerender, result } = renderWithHiddenControls();
  rerender(false);
  expect(result.current.areControlsVisible).toBe(true);
});
