// An ICC profile is a header, a 32-bit tag count, a table of tags and their data.
export const HEADER_BYTE_COUNT = 128;
export const TAG_COUNT_OFFSET = HEADER_BYTE_COUNT;
export const TAG_TABLE_OFFSET = TAG_COUNT_OFFSET + 4;
/** A signature, an offset and a size, of 4 bytes each. */
export const TAG_ENTRY_BYTE_COUNT = 12;
/** 1 in the profile's 16.16 fixed-point numbers. */
export const FIXED_POINT_ONE = 0x10000;
