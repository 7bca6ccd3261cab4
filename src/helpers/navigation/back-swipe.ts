/** Keeps a pan gesture off the screen's left edge, where the back swipe starts. */
export const BACK_SWIPE_HIT_SLOP = { left: -16 };
