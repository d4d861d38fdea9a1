// Skia's drawing API, without its React components.
jest.mock("@shopify/react-native-skia", () => ({
  ...require("@shopify/react-native-skia/lib/module/skia/types"),
  Skia: require("@shopify/react-native-skia/lib/module/skia/web").JsiSkApi(
    global.CanvasKit,
  ),
}));

// The screen of React Native's own Jest preset.
jest.mock("react-native", () => ({
  Dimensions: { get: () => ({ width: 750, height: 1334, scale: 2 }) },
}));

jest.mock("expo-asset", () => ({}));

// Only components read `FakeCamera.gravity`.
jest.mock("react-native-reanimated", () => ({ makeMutable: jest.fn() }));
