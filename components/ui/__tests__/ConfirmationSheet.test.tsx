import { screen } from "@testing-library/react-native";
import { useState } from "react";
import { Text } from "react-native";

import { pressControl, waitForDoubleTapTimeout } from "../../../test/appDriver";
import { renderComponent } from "../../../test/renderComponent";
import { ConfirmationSheet } from "../ConfirmationSheet";

function DeletionPrompt() {
  const [photoCount, setPhotoCount] = useState(3);
  const [visible, setVisible] = useState(true);
  return (
    <>
      <Text>{photoCount} photos</Text>
      <ConfirmationSheet
        title={`Delete 1 of ${photoCount}?`}
        message="Message"
        confirmLabel="Delete"
        visible={visible}
        onConfirm={() => setPhotoCount((count) => count - 1)}
        onClose={() => setVisible(false)}
      />
    </>
  );
}

beforeEach(async () => {
  renderComponent(<DeletionPrompt />);
  await waitForDoubleTapTimeout();
});

it("confirms once for a double tap", async () => {
  await pressControl("Delete");
  await pressControl("Delete");
  expect(screen.getByText("2 photos")).toBeOnTheScreen();
});

it("does not confirm on Cancel", async () => {
  await pressControl("Cancel");
  expect(screen.getByText("3 photos")).toBeOnTheScreen();
});

it.each(["Delete", "Cancel"])("closes on %s", async (name) => {
  await pressControl(name);
  await waitForDoubleTapTimeout();
  expect(screen.queryByText("Message")).toBeNull();
});

it("keeps its title while it closes", async () => {
  await pressControl("Delete");
  expect(screen.getByText("Delete 1 of 3?")).toBeOnTheScreen();
});
