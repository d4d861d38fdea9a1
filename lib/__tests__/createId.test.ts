import { createId } from "../createId";

it("creates distinct ids without a global crypto, as on Hermes", () => {
  Object.defineProperty(globalThis, "crypto", { value: undefined });
  expect(new Set([createId(), createId()]).size).toBe(2);
});
