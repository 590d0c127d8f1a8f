/** A rating with at most this many stars needs a manager's acknowledgement. */
export const MAX_LOW_RATING_STARS = 2;
