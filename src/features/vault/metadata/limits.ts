/**
 * Bounds the memory that a crafted photo can make a cleaner allocate. A photo with more segments or
 * chunks is re-encoded instead. An 80 MiB PNG from libpng has about 10,000 chunks.
 */
export const MAX_SEGMENT_COUNT = 100_000;
