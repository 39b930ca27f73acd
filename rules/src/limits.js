export const MAX_BODY_BYTES = 100_000;
export const MAX_BATCH_ITEMS = 200;
/** About 20 hours at one point every 15 seconds. */
export const MAX_WALK_POINTS = 5000;
export const MAX_WALK_EVENTS = 300;
export const MAX_PHOTO_BYTES = 15_000_000;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const PHOTO_DISPLAY_PX = 1600;
export const PAGE_SIZE = 20;
export const MAX_DOGS_PER_BOOKING = 4;
export const MAX_DOGS_PER_OWNER = 20;
export const MAX_MONTHS_AHEAD = 12;
export const MAX_DOG_AGE_YEARS = 30;
