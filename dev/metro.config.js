const { cpSync } = require("node:fs");
const path = require("node:path");

const createMetroConfig = require("./createMetroConfig");

// LiteRT loads its runtime from a directory URL, so it is served from public/.
cpSync(
  path.join(__dirname, "../node_modules/@litertjs/core/wasm"),
  path.join(__dirname, "public/litert"),
  {
    recursive: true,
    filter: (filePath) => !/jspi|threaded/.test(path.basename(filePath)),
  },
);

module.exports = createMetroConfig(__dirname);
