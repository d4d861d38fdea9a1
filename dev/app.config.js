const { version } = require("../package.json");

module.exports = {
  name: "Scenetone",
  slug: "scenetone",
  version,
  platforms: ["web"],
  web: { favicon: "../assets/images/icon.png" },
};
