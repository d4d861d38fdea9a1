import { fireEvent } from "@testing-library/react-native";

import { advanceTime, getButton, pressControl } from "../../../test/appDriver";
import { renderComponent } from "../../../test/renderComponent";
import { Button } from "../Button";
import { IconButton } from "../IconButton";

describe.each([
  ["Button", Button],
  ["IconButton", IconButton],
])("%s", (_name, Component) => {
  it.each([
    [1, 0],
    [1, 450],
    [2, 500],
  ])(
    "accepts %i of two taps that are %i ms apart",
    async (expectedCount, intervalMs) => {
      const onPress = jest.fn();
      renderComponent(<Component icon="add" label="Add" onPress={onPress} />);
      await pressControl("Add");
      await advanceTime(intervalMs);
      await pressControl("Add");
      expect(onPress).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it("ignores the second tap of a double tap that is handled 1 s late", async () => {
    const onPress = jest.fn();
    renderComponent(<Component icon="add" label="Add" onPress={onPress} />);
    fireEvent.press(getButton("Add"), { timeStamp: 0 });
    await advanceTime(1000);
    fireEvent.press(getButton("Add"), { timeStamp: 200 });
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it("accepts a tap after a press whose timeStamp is from a later clock", () => {
    const onPress = jest.fn();
    renderComponent(<Component icon="add" label="Add" onPress={onPress} />);
    fireEvent.press(getButton("Add"), { timeStamp: Date.now() });
    fireEvent.press(getButton("Add"), { timeStamp: 200 });
    expect(onPress).toHaveBeenCalledTimes(2);
  });
});
