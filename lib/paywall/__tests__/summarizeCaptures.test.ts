import { saveCapture, type CaptureOptions } from "../../../test/captureDriver";
import { phone } from "../../../test/testPhone";

const LOCKED_SHOT: CaptureOptions = { styleId: "sand" };
const LOCKED_IMPORT: CaptureOptions = { styleId: "sand", source: "import" };

/** Holds `captures` and returns a function that reads their current summary. */
async function holdCaptures(...captures: CaptureOptions[]) {
  const core = await phone.launchCore();
  for (const capture of captures) await saveCapture(core, capture);
  return () => core.paywallSession.state.getState().summary!;
}

it("counts every frame of every capture", async () => {
  const getSummary = await holdCaptures(LOCKED_SHOT, {
    ...LOCKED_SHOT,
    frameCount: 6,
  });
  expect(getSummary().photoCount).toBe(7);
});

it.each([
  ["discard", "a shot", [LOCKED_SHOT]],
  ["cancelImport", "an import", [LOCKED_IMPORT]],
  ["discard", "an import beside a shot", [LOCKED_IMPORT, LOCKED_SHOT]],
])("gives Close the effect %s on %s", async (expected, _name, captures) => {
  const getSummary = await holdCaptures(...captures);
  expect(getSummary().closeEffect).toBe(expected);
});

it.each([
  [2048, true],
  [null, false],
])(
  "reports maximumLongEdge %s if isDownscaled is %s",
  async (expected, isDownscaled) => {
    const getSummary = await holdCaptures({ ...LOCKED_IMPORT, isDownscaled });
    expect(getSummary().maximumLongEdge).toBe(expected);
  },
);

it("offers a free save of only the captures that fit the limit", async () => {
  phone.seedUsage({ captures: 9 });
  const getSummary = await holdCaptures(
    { ...LOCKED_SHOT, frameCount: 3 },
    LOCKED_SHOT,
  );
  expect(getSummary().freeSave).toMatchObject({
    photoCount: 3,
    styles: [{ id: "horizon" }],
  });
});

it("applies each source's own limit to a free save", async () => {
  phone.seedUsage({ captures: 10 });
  const getSummary = await holdCaptures(LOCKED_SHOT, LOCKED_IMPORT);
  expect(getSummary().freeSave?.photoCount).toBe(1);
});

describe("at the daily limit", () => {
  beforeEach(() => {
    jest.setSystemTime(new Date(2027, 2, 10, 23, 59));
    phone.seedUsage({ captures: 10 });
  });

  it("gives a plain-preview shot the style of its detected scene", async () => {
    phone.predictedSceneId = "pet";
    const getSummary = await holdCaptures({ needsDetection: true });
    expect(getSummary().newestCapture.renderSettings.styleId).toBe("sunny");
  });

  it("offers no free save", async () => {
    const getSummary = await holdCaptures({});
    expect(getSummary().freeSave).toBeNull();
  });

  it.each([
    ["clear", "allowed"],
    ["sand", "lockedStyle"],
  ] as const)(
    "offers a free save of a shot in %s after midnight",
    async (styleId, eligibility) => {
      const getSummary = await holdCaptures({ styleId });
      await jest.advanceTimersByTimeAsync(60_000);
      expect(getSummary()).toMatchObject({
        eligibility,
        freeSave: { photoCount: 1 },
      });
    },
  );
});
