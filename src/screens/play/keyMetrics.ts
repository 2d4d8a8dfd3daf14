// Measures shared by the Scoreboard's keys and its sheets.
export const KEY_GAP = 6;

/** The keys have fixed positions and short labels, so they grow less than body text. */
export const BOARD_FONT_SCALE_LIMIT = 1.3;

/** For labels that share one row of the narrowest phone. */
export const TIGHT_FONT_SCALE_LIMIT = 1.1;
