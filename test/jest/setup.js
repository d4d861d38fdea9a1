jest.mock("expo-crypto", () => ({
  getRandomBytes: require("node:crypto").randomBytes,
}));
