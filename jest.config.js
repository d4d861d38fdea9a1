const ESM_PACKAGE_PATTERNS = [
  "@?react-native",
  "@?expo",
  "@litertjs",
  "@react-navigation",
  "@shopify",
  "nanoid",
  "p-limit",
  "standard-navigation",
  "yocto-queue",
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: "<rootDir>/test/jest/environment.js",
    setupFilesAfterEnv: ["<rootDir>/test/jest/setup.js"],
    testMatch,
    modulePathIgnorePatterns: ["<rootDir>/output"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGE_PATTERNS.join("|")}))`,
    ],
    transform: {
      "/assets/(luts|models)/": "<rootDir>/test/jest/assetPathTransformer.js",
    },
  };
}

module.exports = {
  globalSetup: "<rootDir>/test/jest/globalSetup.js",
  testTimeout: 60_000,
  projects: [
    createProject("ios", ["<rootDir>/**/*.test.ts?(x)"]),
    // lib/ and scripts/ contain no platform branch, so they run once.
    createProject("android", [
      "<rootDir>/(adapters|app|components|test)/**/*.test.ts?(x)",
    ]),
  ],
};
