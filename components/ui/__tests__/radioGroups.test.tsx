import { screen } from "@testing-library/react-native";

import { pressControl } from "../../../test/appDriver";
import { renderComponent } from "../../../test/renderComponent";
import { ChipRow } from "../ChipRow";
import { SegmentedControl } from "../SegmentedControl";

const onSelect = jest.fn();
const PROPS = {
  label: "Zoom",
  options: [
    { value: 1, label: "1×" },
    { value: 2, label: "2", accessibilityLabel: "2×" },
  ],
  selectedValue: 1,
  onSelect,
};

beforeEach(() => onSelect.mockClear());

describe.each([
  ["SegmentedControl", SegmentedControl<number>],
  ["ChipRow", ChipRow<number>],
])("%s", (_name, Component) => {
  it("checks only the option with selectedValue", () => {
    renderComponent(<Component {...PROPS} />);
    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(
      "1×",
    );
  });

  it("reports the value of the pressed option", async () => {
    renderComponent(<Component {...PROPS} />);
    await pressControl("2×", "radio");
    expect(onSelect.mock.calls).toEqual([[2]]);
  });

  it("ignores a press while disabled", async () => {
    renderComponent(<Component {...PROPS} isDisabled />);
    await pressControl("2×", "radio");
    expect(onSelect).not.toHaveBeenCalled();
  });
});

describe("a press on the selected option", () => {
  it("is reported by SegmentedControl", async () => {
    renderComponent(<SegmentedControl {...PROPS} />);
    await pressControl("1×", "radio");
    expect(onSelect.mock.calls).toEqual([[1]]);
  });

  it("is ignored by ChipRow", async () => {
    renderComponent(<ChipRow {...PROPS} />);
    await pressControl("1×", "radio");
    expect(onSelect).not.toHaveBeenCalled();
  });
});
