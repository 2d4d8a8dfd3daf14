// Spacing, shape and motion values shared by all screens, in dp and milliseconds.
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { chip: 12, key: 16, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** Content is centred at this width on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 600;

export const MOTION_DURATION_MS = 200;
