export const GAP = { tight: 4, small: 8, medium: 12, gutter: 16, large: 24, wide: 32 };
export const CORNER = { panel: 12, card: 16, sheet: 24, round: 999 };
export const TOUCH_SIZE = 44;
export const COLUMN_WIDTH = 720;

/** Keeps content to a readable width on a tablet. */
export const CENTRED_COLUMN = { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' };
