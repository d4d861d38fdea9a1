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

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: "<rootDir>/test/jest/environment.js",
    setupFilesAfterEnv: [
      "<rootDir>/test/jest/setup.js",
      "<rootDir>/test/loggedErrors.ts",
    ],
    testMatch,
    // Metro's entry. The worklets plugin breaks the CommonJS build's hoisted exports.
    moduleNameMapper: {
      "^react-native-infinite-pager$": "react-native-infinite-pager/src",
    },
    modulePathIgnorePatterns: ["<rootDir>/output"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGE_PATTERNS.join("|")}))`,
    ],
    transform: {
      // The preset omits .mjs, the only extension that d3-random ships.
      "\\.mjs$": "babel-jest",
      "/assets/(luts|models)/": "<rootDir>/test/jest/assetPathTransformer.js",
    },
  };
}

module.exports = {
  globalSetup: "<rootDir>/test/jest/globalSetup.js",
  maxWorkers: "100%",
  testTimeout: 60_000,
  projects: [
    createProject("ios", ["<rootDir>/**/*.test.ts?(x)"]),
    // Only adapters/ branches on the platform; test/ runs the whole app on it.
    createProject("android", ["<rootDir>/(adapters|test)/**/*.test.ts?(x)"]),
  ],
};
