import { advanceTime, pressControl } from "../../../test/appDriver";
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
});
