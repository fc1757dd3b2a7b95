export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { tag: 6, control: 12, card: 16, bubble: 18, sheet: 20, pill: 999 };

/** Horizontal inset of text and rows. Cards sit at `spacing.lg`. */
export const SCREEN_PADDING = 20;

export const MIN_TOUCH_TARGET = 48;

export const DISABLED_OPACITY = 0.45;

export const shadows = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.14)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.22)',
};
