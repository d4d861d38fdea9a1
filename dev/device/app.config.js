const { version } = require("../../package.json");

module.exports = {
  name: "Scenetone",
  slug: "scenetone",
  scheme: "scenetone",
  version,
  platforms: ["ios", "android"],
};
