/** Positions closer than this are the same position. */
export const CONTACT_TOLERANCE_MM = 0.01;

/** The largest distance between a curve and the polyline that replaces it. */
export const FLATTENING_TOLERANCE_MM = 0.05;
