/** In CSS pixels, at 96 per inch. The style sheet and the paginator share these values. */
export const LAYOUT = {
  pageWidth: 816,
  /** Letter is 1056 high. The difference keeps rounding from adding a blank page. */
  pageHeight: 1044,
  margin: 48,
  contentWidth: 720,
  contentHeight: 936,
  mastheadHeight: 40,
  heroHeight: 272,
  factsHeight: 60,
  scoresHeight: 262,
  titleHeight: 52,
  emptyHeight: 44,
  headerHeight: 22,
  groupHeight: 26,
  cellPaddingX: 8,
  cellPaddingY: 5,
  textFontSize: 12,
  textLineHeight: 16,
  detailFontSize: 11,
  detailLineHeight: 14,
}
