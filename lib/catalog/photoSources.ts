export const PHOTO_SOURCES = ["camera", "import"] as const;

export type PhotoSource = (typeof PHOTO_SOURCES)[number];
