import { logger } from "../lib/logger";

let expectedMessages: Set<string>;
let fieldsByMessage: Map<string, unknown>;

/** Declares that the current test must call `logger.error` with `message`. */
export function expectLoggedError(message: string) {
  expectedMessages.add(message);
}

beforeEach(() => {
  expectedMessages = new Set();
  fieldsByMessage = new Map();
  jest.spyOn(logger, "info").mockImplementation().mockClear();
  jest
    .spyOn(logger, "error")
    .mockImplementation((message, fields) =>
      fieldsByMessage.set(message, fields),
    )
    .mockClear();
});

afterEach(() => {
  expect({
    undeclaredErrors: [...fieldsByMessage].filter(
      ([message]) => !expectedMessages.has(message),
    ),
    missingErrors: [...expectedMessages].filter(
      (message) => !fieldsByMessage.has(message),
    ),
  }).toEqual({ undeclaredErrors: [], missingErrors: [] });
});
