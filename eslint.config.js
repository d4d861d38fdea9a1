const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-plugin-prettier/recommended");
const { defineConfig, globalIgnores } = require("eslint/config");

const TEST_FILES = ["test/**", "**/__tests__/**"];

const PHONE_ONLY_PACKAGES = {
  group: [
    "@react-native-async-storage/async-storage",
    "expo-file-system",
    "expo-image-manipulator",
    "expo-image-picker",
    "expo-linking",
    "expo-media-library",
    "expo-sharing",
    "react-native-fast-tflite",
    "react-native-vision-camera*",
  ],
  message: "Import phone-only packages in adapters/ and inject them.",
};

const PHONE_ONLY_WORKLET_APIS = {
  group: ["react-native-worklets"],
  importNames: [
    "createSynchronizable",
    "createWorkletRuntime",
    "runOnRuntimeAsync",
  ],
  message: "Use worklet runtimes in adapters/ and inject them.",
};

/** Forbids `files` to import dev/, test/, scripts/, `directories` and `packages`. */
function restrictImports(files, directories, packages = []) {
  const names = [...directories, "dev", "test", "scripts"];
  const layers = {
    regex: `^(\\.\\.?/)+(${names.join("|")})(/|$)`,
    message: "Imports run one way: app → components → lib ← adapters.",
  };
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: [layers, ...packages] }],
    },
  };
}

const PHONE_ONLY = [PHONE_ONLY_PACKAGES, PHONE_ONLY_WORKLET_APIS];

module.exports = defineConfig([
  globalIgnores([
    "ios",
    "android",
    "output",
    "dev/dist",
    "dev/public",
    "**/.expo",
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", jest: "readonly" } },
  },
  restrictImports("index.tsx", []),
  restrictImports("app/**", ["adapters", "modules"], PHONE_ONLY),
  restrictImports("components/**", ["app", "adapters", "modules"], PHONE_ONLY),
  restrictImports(
    "lib/**",
    ["app", "components", "adapters", "modules"],
    PHONE_ONLY,
  ),
  restrictImports("adapters/**", ["app", "components"]),
  restrictImports("modules/**", ["app", "components", "lib", "adapters"]),
]);
