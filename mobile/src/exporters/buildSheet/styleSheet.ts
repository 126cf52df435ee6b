import { Markup } from '@/exporters/buildSheet/html'
import { LAYOUT } from '@/exporters/buildSheet/layout'
import type { PrintFont } from '@/platform/types'
import { darkColors, lightColors as colors } from '@/theme/colors'
import { FONT_FAMILIES } from '@/theme/typography'

const REGULAR = `${FONT_FAMILIES.regular}, sans-serif`
const STRONG = `${FONT_FAMILIES.semiBold}, sans-serif`
const CONDENSED = `${FONT_FAMILIES.condensed}, sans-serif`

// The pages have a fixed width and their own margins. WebKit and Chromium then both scale one
// layout to the paper, although they disagree on @page margins and on the default print width.
const RULES = `
@page { size: letter; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { width: ${LAYOUT.pageWidth}px; color: ${colors.text}; background: ${colors.surface};
  font: ${LAYOUT.textFontSize}px/${LAYOUT.textLineHeight}px ${REGULAR}; }
h1, h2, h3, th, b { font-weight: normal; }
b { font-family: ${STRONG}; }
.page { position: relative; min-height: ${LAYOUT.pageHeight}px; padding: ${LAYOUT.margin}px;
  padding-bottom: ${LAYOUT.pageHeight - LAYOUT.margin - LAYOUT.contentHeight}px; }
.page + .page { page-break-before: always; }
.spread { display: flex; justify-content: space-between; align-items: baseline; }
.spread > :last-child { flex: none; margin-left: 12px; }
.clipped { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.secondary { color: ${colors.textSecondary}; }
.label, th { font: 9.5px/14px ${STRONG}; letter-spacing: .8px; text-transform: uppercase;
  color: ${colors.textSecondary}; }
footer { position: absolute; left: ${LAYOUT.margin}px; right: ${LAYOUT.margin}px; bottom: 24px;
  font-size: 10px; color: ${colors.textSecondary}; }

.masthead { height: ${LAYOUT.mastheadHeight}px; }
.masthead h2 { font: 26px/30px ${CONDENSED}; }
.masthead b { color: ${colors.accentText}; }

.hero { position: relative; height: ${LAYOUT.heroHeight}px; color: ${darkColors.text}; }
.hero > * { position: absolute; }
.hero .label, .hero .secondary { color: ${darkColors.textSecondary}; }
.identity { top: 22px; left: 24px; width: 290px; }
.identity .label { font-size: 12px; line-height: 16px; }
.identity h1 { font: 44px/48px ${CONDENSED}; max-height: 96px; overflow: hidden; overflow-wrap: break-word; }
.identity h1.long { font-size: 22px; line-height: 24px; }
.illustration { top: 78px; right: 18px; width: 390px; }
.photo { top: 12px; right: 12px; width: 376px; height: ${LAYOUT.heroHeight - 24}px; border-radius: 9px;
  object-fit: cover; }
.figures { left: 24px; bottom: 22px; display: flex; white-space: nowrap; }
.figures > div { min-width: 140px; padding-right: 12px; }
.figure { font: 46px/50px ${CONDENSED}; }
.figure span { font: 14px/14px ${REGULAR}; margin-left: 4px; }
.gain { color: ${darkColors.success}; }
.loss { color: ${darkColors.error}; }

.facts { display: flex; align-items: center; height: ${LAYOUT.factsHeight}px;
  border-bottom: 1px solid ${colors.outline}; }
.facts > div { width: 244px; }
.facts p { font: 19px/22px ${CONDENSED}; letter-spacing: .3px; }

.title { height: ${LAYOUT.titleHeight}px; padding-top: 20px; }
.page > .title:first-child { padding-top: 0; height: ${LAYOUT.titleHeight - 20}px; }
.title h2 { font: 21px/26px ${CONDENSED}; }
.title h2 span { font: 12px/12px ${REGULAR}; margin-left: 6px; }

.scores { height: ${LAYOUT.scoresHeight}px; }
.grid { display: flex; flex-wrap: wrap; justify-content: space-between; }
.score { display: flex; align-items: center; width: 232px; height: 88px; margin-bottom: 10px;
  padding: 0 12px; border: 1px solid ${colors.outline}; border-radius: 12px; }
.score svg { flex: none; width: 62px; margin-right: 12px; }
.score text { font: 40px ${CONDENSED}; fill: ${colors.text}; }
.score > div { flex: 1; min-width: 0; font-size: 10.5px; line-height: 14px; }
.score h3 { font: 13px/20px ${STRONG}; }
.score .spread > :last-child { margin-left: 4px; }
.note { font-size: 10px; line-height: 14px; }

.empty { height: ${LAYOUT.emptyHeight}px; padding: 14px; border-radius: 12px;
  background: ${colors.background}; color: ${colors.textSecondary}; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
tr { page-break-inside: avoid; }
th, td { padding: 0 ${LAYOUT.cellPaddingX}px; text-align: left; }
th { height: ${LAYOUT.headerHeight}px; white-space: nowrap; border-bottom: 1px solid ${colors.text}; }
td { padding-top: ${LAYOUT.cellPaddingY}px; padding-bottom: ${LAYOUT.cellPaddingY}px; vertical-align: top;
  overflow-wrap: break-word; border-bottom: 1px solid ${colors.outline}; }
td p { font: ${LAYOUT.detailFontSize}px/${LAYOUT.detailLineHeight}px ${REGULAR}; color: ${colors.textSecondary}; }
td.strong { font-family: ${STRONG}; }
.number, .lapTime { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
td.lapTime { font: 20px/16px ${CONDENSED}; color: ${colors.bestLap}; }
.group td { height: ${LAYOUT.groupHeight}px; border: 0; background: ${colors.background};
  font-family: ${STRONG}; font-variant-numeric: tabular-nums; }
.group td span:first-child { color: ${colors.accentText}; }

figure { width: 352px; margin-bottom: 14px; }
figure img { display: block; width: 352px; height: 412px; object-fit: contain; border-radius: 8px;
  border: 1px solid ${colors.outline}; }
figcaption { padding-top: 6px; }
`

export const renderStyleSheet = (fonts: readonly PrintFont[]): Markup => {
  const fontFaces = fonts.map(
    ({ family, dataUri }) => `@font-face { font-family: ${family}; src: url(${dataUri}); }`,
  )
  return new Markup(`<style>${fontFaces.join('\n')}${RULES}</style>`)
}
