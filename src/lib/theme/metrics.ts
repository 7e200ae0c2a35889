/** `sm` separates rows, `lg` is the page gutter and `xl` precedes a section. */
export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 22, xxl: 32 };

/** `sm`: chips and thumbnails. `md`: tiles. `lg`: cards, fields and buttons. `xl`: panels. */
export const RADIUS = { sm: 5, md: 7, lg: 10, xl: 16, full: 999 };

/** `sm`: round buttons. `md`: the minimum touch target. `lg`: buttons and fields. */
export const SIZE = { sm: 40, md: 44, lg: 48 };

/** A window or column below this width is as narrow as a small phone. */
export const REGULAR_MIN_WIDTH = 360;
export const WIDE_MIN_WIDTH = 600;
export const READABLE_MAX_WIDTH = 560;
export const TWO_COLUMN_MAX_WIDTH = 1120;

/** Limits font scaling of text inside a fixed-size shape and of headings that are already large. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** Separates white artwork from the light theme's surfaces. */
export const ARTWORK_SHADOW = '0 0 2px rgba(6, 21, 30, 0.28)';
/** The shadow of a cover that is being dragged, in both themes. */
export const LIFTED_SHADOW = '0 12px 24px rgba(0, 0, 0, 0.35)';

export const SHEET_GUTTER = 20;
