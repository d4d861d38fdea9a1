import { render, screen } from "@testing-library/react-native";

import { waitForDoubleTapTimeout } from "../../../test/appDriver";
import { startTouch } from "../../../test/startTouch";
import { DoubleTapGuard } from "../DoubleTapGuard";

function createGuard(layoutKey: string) {
  return <DoubleTapGuard layoutKey={layoutKey}>{null}</DoubleTapGuard>;
}

beforeEach(() => {
  render(createGuard("first"));
  startTouch(screen.root);
});

it("blocks nothing after a tap that keeps the layout", () => {
  expect(screen.queryByTestId("tap-blocker")).toBeNull();
});

it("blocks the position of a tap that changes the layout", () => {
  screen.rerender(createGuard("second"));
  expect(screen.getByTestId("tap-blocker")).toHaveStyle({
    left: 100,
    top: 200,
  });
});

it("stops blocking after the double tap timeout", async () => {
  screen.rerender(createGuard("second"));
  await waitForDoubleTapTimeout();
  expect(screen.queryByTestId("tap-blocker")).toBeNull();
});
