import { parseOptions } from "../parseOptions";

describe("parseOptions", () => {
  it("reads the directories, the style and --sheet", () => {
    expect(parseOptions(["in", "out", "--style", "ink", "--sheet"])).toEqual({
      inputDirectory: "in",
      outputDirectory: "out",
      styleId: "ink",
      isCorrectionOnly: false,
      hasSheet: true,
    });
  });

  it.each([
    ["in", "Usage"],
    ["in out --style sepia", 'received "sepia"'],
    ["in out --style ink --correction-only", "mutually exclusive"],
    ["in out --shet", "--shet"],
  ])(
    "rejects '%s' with a message that contains '%s'",
    (commandLine, expected) => {
      expect(() => parseOptions(commandLine.split(" "))).toThrow(expected);
    },
  );
});
