import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import withUsageDescriptions from "../withUsageDescriptions";

jest.mock("node:fs", () => ({
  readdirSync: jest.fn(),
  readFileSync: jest.fn(),
}));

const ENGLISH = { permissions: { camera: "Camera", addToLibrary: "Add" } };

function applyPlugin(germanLocale: object) {
  const files: Record<string, object> = {
    "en.json": ENGLISH,
    "de.json": germanLocale,
  };
  (readdirSync as jest.Mock).mockReturnValue([
    ".DS_Store",
    ...Object.keys(files),
  ]);
  (readFileSync as jest.Mock).mockImplementation((filePath: string) =>
    JSON.stringify(files[path.basename(filePath)]),
  );
  return withUsageDescriptions({ name: "App", slug: "app" });
}

it("passes only a locale's permission prompts, and only to iOS", () => {
  const config = applyPlugin({
    gallery: { title: "Galerie" },
    permissions: { camera: "Kamera", addToLibrary: "Sichern", denied: "Aus" },
  });

  expect(config.locales?.de).toEqual({
    ios: {
      NSCameraUsageDescription: "Kamera",
      NSPhotoLibraryAddUsageDescription: "Sichern",
      NSPhotoLibraryUsageDescription: "Sichern",
    },
  });
});

it("uses English in Info.plist", () => {
  const config = applyPlugin({
    permissions: { camera: "Kamera", addToLibrary: "Sichern" },
  });

  expect(config.ios?.infoPlist?.NSCameraUsageDescription).toBe("Camera");
});

it("escapes quotes and backslashes for InfoPlist.strings", () => {
  const config = applyPlugin({
    permissions: { camera: 'a "b" \\', addToLibrary: "Sichern" },
  });

  expect(config).toHaveProperty(
    "locales.de.ios.NSCameraUsageDescription",
    'a \\"b\\" \\\\',
  );
});

it("throws when a locale lacks a prompt", () => {
  expect(() => applyPlugin({ permissions: { camera: "Kamera" } })).toThrow(
    "addToLibrary",
  );
});
