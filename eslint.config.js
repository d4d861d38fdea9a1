const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-plugin-prettier/recommended");

const TEST_FILES = ["test/**", "**/__tests__/**"];

const PHONE_ONLY_PACKAGES = {
  group: [
    "@react-native-async-storage/async-storage",
    "expo-file-system",
    "expo-image-manipulator",
    "expo-image-picker",
    "expo-keep-awake",
    "expo-linking",
    "expo-media-library",
    "expo-sharing",
    "react-native-fast-tflite",
    "react-native-share",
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

/** From the top down. Each directory may import only those after it. */
const LIB_DIRECTORIES = [
  "detail",
  "paywall",
  "camera",
  "import",
  "save",
  "photos",
  "plan",
  "billing",
  "analytics",
  "settings",
  "localization",
  "rendering",
  "detection",
  "correction",
  "catalog",
  "imaging",
  "storage",
];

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

const NON_LIB_DIRECTORIES = ["app", "components", "adapters", "modules"];
const PHONE_ONLY = [PHONE_ONLY_PACKAGES, PHONE_ONLY_WORKLET_APIS];

/** Forbids `files` in lib/ to import `libDirectories`, appCore and services. */
function restrictLibImports(files, libDirectories) {
  const names = [...libDirectories, "appCore", "services"];
  return restrictImports(files, NON_LIB_DIRECTORIES, [
    ...PHONE_ONLY,
    {
      regex: `^\\.\\./(${names.join("|")})(/|$)`,
      message: "Import only from directories later in LIB_DIRECTORIES.",
    },
  ]);
}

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
    languageOptions: {
      globals: {
        __dirname: "readonly",
        __filename: "readonly",
        jest: "readonly",
      },
    },
  },
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: [
            ["builtin", "external"],
            ["parent", "sibling", "index"],
          ],
          pathGroups: [
            { pattern: "./**", group: "sibling", position: "after" },
          ],
          distinctGroup: false,
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: [...TEST_FILES, "dev/**"],
    ignores: ["scripts/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(\\.\\./)+scripts/",
              message: "scripts/ imports dev/ and test/, never the reverse.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.test.ts?(x)"],
    rules: {
      "no-restricted-globals": [
        "error",
        { name: "test", message: "Use `it`." },
      ],
    },
  },
  restrictImports("index.tsx", []),
  restrictImports("app/**", ["adapters", "modules"], PHONE_ONLY),
  restrictImports("components/**", ["app", "adapters", "modules"], PHONE_ONLY),
  restrictImports("lib/**", NON_LIB_DIRECTORIES, PHONE_ONLY),
  LIB_DIRECTORIES.map((directory, index) =>
    restrictLibImports(`lib/${directory}/**`, LIB_DIRECTORIES.slice(0, index)),
  ),
  restrictImports("adapters/**", ["app", "components"]),
  restrictImports("modules/**", ["app", "components", "lib", "adapters"]),
]);
