export const MAX_JSON_BODY_BYTES = 1024 * 1024;
export const MAX_NAME_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 10_000;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_REQUESTS_PER_MINUTE = 600;

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export const MIN_GEOFENCE_METERS = 50;
export const DEFAULT_GEOFENCE_METERS = 150;
export const MAX_GEOFENCE_METERS = 500;

export const MAX_SHIFT_HOURS = 24;
export const MAX_CLEANERS_PER_SHIFT = 50;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const INVITE_LIFETIME_DAYS = 14;

export const MAX_SERIES_MONTHS = 24;
export const MAX_INTERVAL_WEEKS = 8;
export const MAX_REPORT_MONTHS = 24;
export const MAX_EXPORT_ROWS = 100_000;

export const MAX_ENTRY_HOURS = 36;
export const MAX_BREAKS_PER_ENTRY = 100;

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const MAX_SITE_PHOTOS = 5;
export const MAX_FINISH_PHOTOS = 5;
export const MAX_DAMAGE_PHOTOS = 3;
export const MAX_CHECKLIST_ITEMS = 50;

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_UNPACKED_BYTES = 50 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 10_000;
/** In all worksheets, including the empty cells above and to the left of the last value. */
export const MAX_IMPORT_CELLS = 5_000_000;
/** A shift counts once per cleaner. */
export const MAX_IMPORT_SHIFTS = 120_000;
