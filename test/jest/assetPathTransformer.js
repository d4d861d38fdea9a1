/** Resolves an imported asset to its file path, so tests read the bundled bytes. */
module.exports = {
  process: (_source, filePath) => ({
    code: `module.exports = ${JSON.stringify(filePath)};`,
  }),
};
