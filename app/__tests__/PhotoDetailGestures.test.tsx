import { screen } from "@testing-library/react-native";
import {
  GestureDetector,
  State,
  type GestureType,
} from "react-native-gesture-handler";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { PhotoPage } from "../../components/detail/PhotoPage";
import { advanceTime, runAction } from "../../test/appDriver";
import { phone } from "../../test/testPhone";
import { openSeededPhoto } from "./PhotoDetailDriver";

function fireSwipe(testId: string, lastEvent: object) {
  return runAction(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.ACTIVE },
      { state: State.END, ...lastEvent },
    ]),
  );
}

/** Each page has a gesture with `testId`, and the pager renders the first page last. */
function fireFirstPageGesture(testId: string, events?: object[]) {
  const gesture = screen
    .UNSAFE_getAllByType(GestureDetector)
    .flatMap(({ props }): GestureType[] => props.gesture.toGestureArray())
    .filter(({ config }) => config.testId === testId)
    .at(-1)!;
  return runAction(() => fireGestureHandler(gesture, events));
}

it.each([
  ["shows the older photo after a swipe to the left", State.END, "seeded-1"],
  [
    "keeps the photo if the system cancels a swipe",
    State.CANCELLED,
    "seeded-0",
  ],
])("%s", async (_title, state, expectedId) => {
  phone.seedPhotos(2);
  const core = await openSeededPhoto();
  await fireSwipe("pager-swipe", { state, translationX: -200 });
  expect(core.viewedGroupId.getState()).toBe(expectedId);
});

it.each([
  ["closes after a long swipe down", 200, 1],
  ["stays open after a short swipe down", 60, 0],
])("%s", async (_title, translationY, expectedCount) => {
  phone.seedPhotos(1);
  await openSeededPhoto();
  await fireSwipe("close-swipe", { translationY, velocityY: 0 });
  expect(screen.queryAllByText("Previous screen")).toHaveLength(expectedCount);
});

it("hides the controls on a tap on a page that was turned while a pinch rebounded", async () => {
  phone.seedPhotos(2);
  await openSeededPhoto();
  await fireFirstPageGesture("pinch", [
    { scale: 1 },
    { scale: 1 },
    { scale: 0.8 },
  ]);
  await fireSwipe("pager-swipe", { translationX: -200 });
  await advanceTime(500);
  await fireSwipe("pager-swipe", { translationX: 200 });
  await fireFirstPageGesture("tap");
  expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
});

it("keeps the native parent of a photo, which a swipe would otherwise replace", async () => {
  phone.seedPhotos(1);
  await openSeededPhoto();
  const { parent } = screen.UNSAFE_getByType(PhotoPage);
  expect(parent).toHaveProp("collapsable", false);
});
