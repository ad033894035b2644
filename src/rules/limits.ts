export const MEGABYTE = 1024 * 1024;

export const MAX_ENTRIES = 20_000;
export const MAX_PAGE_BYTES = 256 * MEGABYTE;
export const MAX_PAGE_PIXELS = 80_000_000;
export const MAX_COMIC_INFO_BYTES = MEGABYTE;
export const MAX_CACHE_BYTES = 512 * MEGABYTE;
