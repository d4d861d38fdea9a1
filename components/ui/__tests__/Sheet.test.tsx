import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { advanceTime, pressControl, runAction } from "../../../test/appDriver";
import { renderComponent } from "../../../test/renderComponent";
import { Sheet } from "../Sheet";
import type { SheetProps } from "../SheetPanel";
import { Touchable } from "../Touchable";

const onPress = jest.fn();
const onClose = jest.fn();

beforeEach(() => jest.clearAllMocks());

function createSheet(props: Partial<SheetProps>) {
  return (
    <Sheet title="Title" visible={false} onClose={onClose} {...props}>
      <Touchable aria-label="Action" onPress={onPress} />
    </Sheet>
  );
}

/** Opens a closed sheet, then advances the clock by `elapsedMs`. */
async function openSheet(elapsedMs: number, props?: Partial<SheetProps>) {
  renderComponent(createSheet({ visible: false }));
  screen.rerender(createSheet({ visible: true, ...props }));
  await advanceTime(elapsedMs);
}

describe.each([0, 200, 450])("%i ms after it opens, a sheet", (elapsedMs) => {
  it("ignores a tap on its button", async () => {
    await openSheet(elapsedMs);
    await pressControl("Action");
    expect(onPress).not.toHaveBeenCalled();
  });

  it("ignores a tap on its backdrop", async () => {
    await openSheet(elapsedMs);
    await pressControl("Close");
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe("500 ms after it opens, a sheet", () => {
  beforeEach(() => openSheet(500));

  it("accepts a tap on its button", async () => {
    await pressControl("Action");
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it("closes for a tap on its backdrop", async () => {
    await pressControl("Close");
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["closes for a long drag", { translationY: 500, velocityY: 0 }, 1],
    ["closes for a short fling", { translationY: 40, velocityY: 3000 }, 1],
    ["stays open after a short drag", { translationY: 40, velocityY: 0 }, 0],
    [
      "stays open after a fling back up",
      { translationY: 500, velocityY: -3000 },
      0,
    ],
  ])("%s", async (_title, lastEvent, expectedCloseCount) => {
    await runAction(() =>
      fireGestureHandler(getByGestureTestId("sheet-header"), [
        {},
        {},
        lastEvent,
      ]),
    );
    expect(onClose).toHaveBeenCalledTimes(expectedCloseCount);
  });
});

describe("a closing sheet", () => {
  beforeEach(async () => {
    await openSheet(500);
    screen.rerender(createSheet({ visible: false }));
    await advanceTime(450);
  });

  it("still covers the screen and ignores a tap after 450 ms", async () => {
    await pressControl("Action");
    expect(onPress).not.toHaveBeenCalled();
  });

  it("is removed after 500 ms", async () => {
    await advanceTime(50);
    expect(screen.queryByText("Title")).toBeNull();
  });

  it("ignores the second tap of a double tap that reopens it", async () => {
    screen.rerender(createSheet({ visible: true }));
    await advanceTime(450);
    await pressControl("Action");
    expect(onPress).not.toHaveBeenCalled();
  });
});

it("centers initialRow in a sheet that scrolls", async () => {
  await openSheet(0, { initialRow: { index: 10, count: 20 } });
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: 400 } } });
  fireEvent(scrollView, "contentSizeChange", 390, 1000);
  expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({
    y: 325,
    animated: false,
  });
});
