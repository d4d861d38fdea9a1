const createCacheKeyFunction =
  require("@jest/create-cache-key-function").default;
const swc = require("@swc/core");
const babelJest = require("babel-jest");
const path = require("node:path");

const ROOT_PATH = path.join(__dirname, "../..");

/** Code that needs Babel's worklets plugin or its hoisting of `jest.mock`. */
const BABEL_SOURCE = /worklet|reanimated|gesture-handler|jest\.mock/;
/** The worklets of every other package work as plain functions in Jest. */
const WORKLET_PACKAGE_PATH =
  /react-native-(infinite-pager|zoom-toolkit.*\/(hooks|resumable)|skia.*\/types\/Shader)\//;
/** Their imports register hooks, which must precede the first test. */
const TEST_FILE_PATH = /^test\/|\/__tests__\//;

const FLOW_PARSER = {
  syntax: "flow",
  all: true,
  components: true,
  enums: true,
  jsx: true,
};

function requiresBabel(source, filePath) {
  const isProjectFile = !filePath.includes("node_modules");
  return (
    (isProjectFile || WORKLET_PACKAGE_PATH.test(filePath)) &&
    BABEL_SOURCE.test(source)
  );
}

function compileWithSwc(source, filePath, platform) {
  const isTestFile = TEST_FILE_PATH.test(path.relative(ROOT_PATH, filePath));
  return swc.transformSync(source, {
    filename: filePath,
    swcrc: false,
    sourceMaps: true,
    module: {
      type: "commonjs",
      // Like Metro's `inlineRequires`, so a test file loads only the modules that it uses.
      lazy: isTestFile ? false : { patterns: [".*"] },
    },
    jsc: {
      target: "es2022",
      parser: /\.tsx?$/.test(filePath)
        ? { syntax: "typescript", tsx: filePath.endsWith(".tsx") }
        : FLOW_PARSER,
      transform: {
        react: { runtime: "automatic" },
        // These two match babel-preset-expo.
        useDefineForClassFields: false,
        optimizer: {
          simplify: false,
          globals: { envs: { EXPO_OS: JSON.stringify(platform) } },
        },
      },
    },
  });
}

/** Compiles with SWC where it can, since Babel takes minutes on an empty cache. */
exports.createTransformer = ({ caller }) => {
  const babelTransformer = babelJest.createTransformer({ caller });
  return {
    getCacheKey: createCacheKeyFunction([
      __filename,
      require.resolve("../../babel.config.js"),
      require.resolve("../../package-lock.json"),
    ]),
    process: (source, filePath, options) =>
      requiresBabel(source, filePath)
        ? babelTransformer.process(source, filePath, options)
        : compileWithSwc(source, filePath, caller.platform),
  };
};
