export interface Size {
  width: number;
  height: number;
}

export function isSameSize(first: Size, second: Size): boolean {
  "worklet";
  return first.width === second.width && first.height === second.height;
}

/** Returns the rectangle of `size` at the origin. */
export function getBounds({ width, height }: Size): Size & { x: 0; y: 0 } {
  "worklet";
  return { x: 0, y: 0, width, height };
}

/** Scales `size` down to `maximumLongEdge`. Never upscales or returns a 0 edge. */
export function limitLongEdge(size: Size, maximumLongEdge: number): Size {
  "worklet";
  const scale = Math.min(
    1,
    maximumLongEdge / Math.max(size.width, size.height),
  );
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Returns the largest size with the aspect ratio of `size` inside `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height,
  );
  return { width: size.width * scale, height: size.height * scale };
}
