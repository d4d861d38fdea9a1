export interface Size {
  width: number;
  height: number;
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
