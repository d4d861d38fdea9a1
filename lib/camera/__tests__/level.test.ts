import { isolateWorklet } from "../../../test/isolateWorklet";
import { getLevelReading, type LevelReading } from "../level";

const getIsolatedReading = isolateWorklet(getLevelReading);

/** `pitchDegrees` is the angle of the back camera below the horizon. */
function readLevel(
  rollDegrees: number,
  pitchDegrees = 0,
  previous: LevelReading | null = null,
) {
  const [roll, pitch] = [rollDegrees, pitchDegrees].map(
    (degrees) => (degrees * Math.PI) / 180,
  );
  const gravity = {
    x: Math.sin(roll) * Math.cos(pitch),
    y: -Math.cos(roll) * Math.cos(pitch),
    z: -Math.sin(pitch),
  };
  return getIsolatedReading(gravity, previous);
}

it.each([0.5, 90, 179.5, -89.5])("is level at a roll of %s°", (rollDegrees) => {
  expect(readLevel(rollDegrees).isLevel).toBe(true);
});

it("measures a roll from the nearest quarter turn, whatever the pitch", () => {
  expect(readLevel(82, 40)).toEqual({
    kind: "horizon",
    rollDegrees: expect.closeTo(82),
    targetDegrees: 90,
    isLevel: false,
  });
});

it("keeps its previous state between 1° and 2°", () => {
  expect(readLevel(1.5, 0, readLevel(0)).isLevel).toBe(true);
  expect(readLevel(1.5, 0, readLevel(5)).isLevel).toBe(false);
});

it("is level over a table, whatever the roll", () => {
  expect(readLevel(37, 89.5)).toMatchObject({
    kind: "overhead",
    isLevel: true,
  });
});

it.each([
  [0, 0, 5],
  [90, 5, 0],
])(
  "at a roll of %i° and 5° short of straight down, marks the vertical at (%i°, %i°)",
  (rollDegrees, x, y) => {
    expect(readLevel(rollDegrees, 85)).toEqual({
      kind: "overhead",
      offsetDegrees: { x: expect.closeTo(x), y: expect.closeTo(y) },
      isLevel: false,
    });
  },
);

it("keeps its previous kind near the pitch at which the kinds change", () => {
  expect(readLevel(0, 68, readLevel(0, 80)).kind).toBe("overhead");
  expect(readLevel(0, 68, readLevel(0, 45)).kind).toBe("horizon");
});
