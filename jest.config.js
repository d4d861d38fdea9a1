const ESM_PACKAGE_PATTERNS = [
  "@?react-native",
  "@?expo",
  "@litertjs",
  "@react-navigation",
  "@shopify",
  "d3-random",
  "exifreader",
  "nanoid",
  "p-limit",
  "standard-navigation",
  "yocto-queue",
];

function createProject({ platform, setupFileName, ...options }) {
  return {
    testEnvironment: "<rootDir>/test/jest/environment.js",
    setupFilesAfterEnv: [
      `<rootDir>/test/jest/${setupFileName}`,
      "<rootDir>/test/jest/setup.js",
      "<rootDir>/test/loggedErrors.ts",
    ],
    // Reading a global of Jest's sandbox is slow, and pixel loops read these.
    sandboxInjectedGlobals: ["Array", "Math", "Number", "Object"],
    // Metro's entry. The worklets plugin breaks the CommonJS build's hoisted exports.
    moduleNameMapper: {
      "^react-native-infinite-pager$": "react-native-infinite-pager/src",
    },
    modulePathIgnorePatterns: ["<rootDir>/output"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGE_PATTERNS.join("|")}))`,
    ],
    transform: {
      "\\.m?[jt]sx?$": [
        "<rootDir>/test/jest/transformer.js",
        { caller: { name: "metro", bundler: "jest", platform } },
      ],
      "/assets/(luts|models)/|\\.jpg$":
        "<rootDir>/test/jest/assetPathTransformer.js",
    },
    ...options,
  };
}

function createPlatformProject(platform, directoryPattern) {
  return createProject({
    displayName: platform,
    platform,
    preset: `jest-expo/${platform}`,
    setupFileName: "platformSetup.js",
    testMatch: [`<rootDir>/(${directoryPattern})/**/*.test.ts?(x)`],
  });
}

module.exports = {
  globalSetup: "<rootDir>/test/jest/globalSetup.js",
  maxWorkers: "100%",
  testTimeout: 60_000,
  projects: [
    // Code without React skips the preset, which takes a second for each file.
    createProject({
      displayName: "node",
      platform: "ios",
      globals: { __DEV__: true },
      setupFileName: "nodeSetup.js",
      testMatch: ["<rootDir>/(dev|lib|plugins|scripts)/**/*.test.ts"],
    }),
    createPlatformProject("ios", "adapters|app|components|test"),
    // Only adapters/ calls different APIs on each platform.
    createPlatformProject("android", "adapters"),
  ],
};
