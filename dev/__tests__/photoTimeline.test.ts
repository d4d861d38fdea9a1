import { getStyle } from "../../lib/catalog/styles";
import { formatLocalDate } from "../../lib/localTime";
import { getSampleSceneId } from "../samplePhotos";
import { createPhotoTimeline } from "../seeding/photoTimeline";

const NOON = new Date(2027, 2, 10, 12);

describe.each([
  ["at noon", NOON],
  ["a minute after midnight", new Date(2027, 2, 10, 0, 1)],
])("20 photos seeded %s", (_description, now) => {
  const times = createPhotoTimeline(20, now).map(({ time }) => time);

  it("span today and the two days before", () => {
    expect([...new Set(times.map(formatLocalDate))]).toEqual([
      "2027-03-10",
      "2027-03-09",
      "2027-03-08",
    ]);
  });

  it("have distinct times in descending order", () => {
    const timesMs = times.map(Number);
    expect(timesMs).toEqual([...new Set(timesMs)].sort((a, b) => b - a));
  });
});

it("includes one burst whose frames differ in blur", () => {
  const frames = createPhotoTimeline(100, NOON).filter(
    ({ isBurstFrame }) => isBurstFrame,
  );
  expect(frames.map(({ template }) => template.blurRadius)).toEqual([
    4, 0, 2, 6,
  ]);
});

it("gives each sample a style of its own scene", () => {
  for (const { template } of createPhotoTimeline(20, NOON))
    expect(getStyle(template.styleId).sceneId).toBe(
      getSampleSceneId(template.sampleName),
    );
});

it("needs no more renderings for 100,000 photos than for 20", () => {
  const [small, large] = [20, 100_000].map(
    (count) =>
      new Set(createPhotoTimeline(count, NOON).map(({ template }) => template)),
  );
  expect(large.size).toBe(small.size);
});
