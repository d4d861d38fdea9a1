/**
 * The app symbol as SVG paths in a 100×100 square: four stroked corner brackets
 * around the two filled halves of a circle.
 */
export const SYMBOL_PATHS = {
  corners:
    "M4 30V22A18 18 0 0 1 22 4H30 M70 4H78A18 18 0 0 1 96 22V30 " +
    "M96 70V78A18 18 0 0 1 78 96H70 M30 96H22A18 18 0 0 1 4 78V70",
  leftHalf: "M47.8 23.7A26.3 26.3 0 0 0 47.8 76.3Z",
  rightHalf: "M52.2 23.7A26.3 26.3 0 0 1 52.2 76.3Z",
};

/** The stroke width of `SYMBOL_PATHS.corners`. */
export const SYMBOL_STROKE_WIDTH = 8;
