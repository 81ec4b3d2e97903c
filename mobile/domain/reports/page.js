/** A4, in points. */
export const PAGE_SIZE_PT = { width: 595, height: 842 };
export const PAGE_MARGIN_PT = 36;
/** The width between the margins, at 96 CSS pixels to 72 points. */
export const CONTENT_WIDTH_PX = Math.floor(((PAGE_SIZE_PT.width - 2 * PAGE_MARGIN_PT) * 96) / 72);
