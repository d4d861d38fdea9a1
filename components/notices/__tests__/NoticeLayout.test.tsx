import { screen } from "@testing-library/react-native";

import type { NoticeKind } from "../../../lib/notices";
import {
  advanceTime,
  pressControl,
  runAction,
  waitForDoubleTapTimeout,
} from "../../../test/appDriver";
import { renderComponent } from "../../../test/renderComponent";
import { phone } from "../../../test/testPhone";
import { AppCoreContext } from "../../AppCoreContext";
import { DOUBLE_TAP_TIMEOUT_MS } from "../../ui/useSinglePress";
import { NoticeLayout } from "../NoticeLayout";

const LINK_FAILED_TEXT = "Couldn’t open that page.";

async function renderNotice(kind: NoticeKind) {
  const core = await phone.launchCore();
  core.noticeStore.showNotice(kind);
  renderComponent(
    <AppCoreContext value={core}>
      <NoticeLayout isOverPhoto={false}>{null}</NoticeLayout>
    </AppCoreContext>,
  );
  await advanceTime(0);
  return core.noticeStore;
}

it("positions a list's toasts 8 pt above the tab bar", async () => {
  await renderNotice("linkFailed");
  expect(screen.getByTestId("toasts")).toHaveStyle({ bottom: 96 });
});

it.each([
  ["saved", 2000, "Saved"],
  ["linkFailed", 8000, LINK_FAILED_TEXT],
] as const)("closes %s after %d ms", async (kind, durationMs, text) => {
  await renderNotice(kind);
  await advanceTime(durationMs - DOUBLE_TAP_TIMEOUT_MS);
  await waitForDoubleTapTimeout();
  expect(screen.getByText(text)).toBeOnTheScreen();
  await waitForDoubleTapTimeout();
  expect(screen.queryByText(text)).toBeNull();
});

it("removes a toast only once a double tap on Close has ended", async () => {
  await renderNotice("linkFailed");
  await pressControl("Close");
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS - 1);
  expect(screen.getByText(LINK_FAILED_TEXT)).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.queryByText(LINK_FAILED_TEXT)).toBeNull();
});

it("keeps a closing toast whose notice is repeated", async () => {
  const noticeStore = await renderNotice("linkFailed");
  await pressControl("Close");
  await runAction(() => noticeStore.showNotice("linkFailed"));
  await waitForDoubleTapTimeout();
  expect(screen.getByText(LINK_FAILED_TEXT)).toBeOnTheScreen();
});
