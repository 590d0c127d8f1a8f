export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const PHOTO_QUALITY = 0.75;
