export const SPACING = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type Spacing = keyof typeof SPACING;

export const RADIUS = { control: 8, card: 12, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET = 48;

export const MAX_CONTENT_WIDTH = 720;

/** From this window width, a list stands beside its detail. */
export const SPLIT_VIEW_MIN_WIDTH = 600;

export const MOTION_DURATION_MS = 200;
