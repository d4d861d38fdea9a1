import { fireEvent, screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import {
  advanceTime,
  getButton,
  launchApp,
  openTab,
  pressControl,
  waitForDoubleTapTimeout,
} from "../../test/appDriver";
import { expectLoggedError } from "../../test/loggedErrors";
import { phone } from "../../test/testPhone";

function getTiles() {
  return screen.getAllByRole("button", { name: /^Photo/ });
}

function getImageSources(): string[] {
  return screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source);
}

async function openNewestPhoto() {
  await launchApp();
  await pressControl("Latest photo");
}

describe("the Gallery", () => {
  it("mounts under 60 cells and loads only thumbnails for 10,000 photos", async () => {
    phone.seedPhotos(10_000);
    await launchApp();
    await openTab("Gallery");
    expect(screen.getByText("10,000 photos")).toBeOnTheScreen();
    expect(getTiles().length).toBeLessThan(60);
    expect(
      getImageSources().filter((source) => !source.includes("/thumbnails/")),
    ).toEqual([]);
  });

  it("names a tile by its burst, scene and time", async () => {
    phone.seedPhotos(1, { burstId: "burst" });
    await launchApp();
    await openTab("Gallery");
    expect(
      getButton(/^Photo from a burst, Food, Mar 10, 2027.*11:59/),
    ).toBeOnTheScreen();
  });

  it("loads on Try again after a failed read", async () => {
    expectLoggedError("Failed to read a stored record");
    expectLoggedError("Failed to load the photo records");
    phone.seedPhotos(2);
    const services = phone.createServices();
    await launchApp(services);
    const multiGet = jest
      .spyOn(services.keyValueStore, "multiGet")
      .mockRejectedValue(new Error("I/O error"));
    await openTab("Gallery");
    multiGet.mockRestore();
    await pressControl("Try again");
    expect(getTiles()).toHaveLength(2);
  });
});
