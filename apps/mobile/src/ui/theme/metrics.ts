export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof SPACING;

export const RADII = { sm: 8, md: 16, lg: 20, xl: 24, pill: 999 } as const;
export type Radius = keyof typeof RADII;

export const DURATIONS_MS = { short: 160, long: 280 } as const;

export const TOUCH_TARGET_DP = 48;
export const CONTROL_HEIGHT_DP = 54;
/** Space kept under the focused input, so that its error message is in view. */
export const FIELD_MESSAGE_HEIGHT_DP = 56;

/** The largest font scale for text in a badge or a ring, whose size is fixed. */
export const FIXED_BOX_FONT_SCALE = 1.3;
