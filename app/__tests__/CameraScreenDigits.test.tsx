import { fireEvent, screen } from "@testing-library/react-native";

import { createI18n } from "../../lib/localization/createI18n";
import {
  advanceTime,
  getButton,
  launchApp,
  pressControl,
  waitForDoubleTapTimeout,
} from "../../test/appDriver";

jest.mock("expo-localization", () => ({
  useCalendars: () => [{}],
  useLocales: () => [{ languageTag: "ar" }],
}));

const { t } = createI18n("ar");
const { NumberFormat } = Intl;

// Node formats "ar" with Latin digits. Some OS versions format it as "ar-EG".
jest
  .spyOn(Intl, "NumberFormat")
  .mockImplementation((_locale, options) => NumberFormat("ar-EG", options));
jest.spyOn(Number.prototype, "toLocaleString").mockImplementation(function (
  this: number,
) {
  return NumberFormat("ar-EG").format(this);
});

describe("in Arabic, on a system with Arabic-Indic digits", () => {
  beforeEach(() => launchApp());

  it("the zoom buttons have Latin digits", () => {
    expect(screen.getByLabelText(t("camera.zoomGroup"))).toHaveTextContent(
      ["\u200E.5", "1×", "2"].join(""),
    );
  });

  it("the burst count has Latin digits", async () => {
    const shutter = getButton(t("camera.shutter"));
    fireEvent(shutter, "pressIn");
    fireEvent(shutter, "longPress");
    await advanceTime(500);
    expect(shutter).toHaveTextContent("3");
  });

  it("the countdown has Latin digits", async () => {
    await pressControl(t("camera.options"));
    await waitForDoubleTapTimeout();
    await pressControl(t("camera.seconds", { seconds: 10 }), "radio");
    await pressControl(t("common.close"));
    await waitForDoubleTapTimeout();
    await pressControl(t("camera.shutter"));
    await advanceTime(1000);
    expect(screen.getByText("9")).toBeOnTheScreen();
  });
});
