import { LAYOUT } from '@/exporters/buildSheet/layout'
import { estimateLineCount } from '@/exporters/buildSheet/textMetrics'
import type {
  BuildSheet,
  SheetCell,
  SheetColumn,
  SheetGroup,
  SheetTable,
} from '@/exporters/buildSheet/types'

export const BILLS_PER_PAGE = 4

const SLICE_HEADING_HEIGHT = LAYOUT.titleHeight + LAYOUT.headerHeight
const OPENING_ROW_COUNT = 4
const MAX_OPENING_HEIGHT = 260

/** The part of a table that is on one page. */
export interface TableSlice {
  table: SheetTable
  isContinuation: boolean
  groups: SheetGroup[]
}

const estimateRowHeight = (cells: SheetCell[], columns: SheetColumn[]): number => {
  const flexibleWidth = columns.reduce((rest, { width = 0 }) => rest - width, LAYOUT.contentWidth)
  const cellHeights = cells.map(({ text, detail = '' }, index) => {
    const width = (columns[index]?.width ?? flexibleWidth) - 2 * LAYOUT.cellPaddingX
    return (
      Math.max(estimateLineCount(text, LAYOUT.textFontSize, width), 1) * LAYOUT.textLineHeight +
      estimateLineCount(detail, LAYOUT.detailFontSize, width) * LAYOUT.detailLineHeight
    )
  })
  const borderWidth = 1
  return Math.max(...cellHeights) + 2 * LAYOUT.cellPaddingY + borderWidth
}

/** A table starts on a page only when its first rows fit under its title. */
const estimateOpeningHeight = ({ groups, columns }: SheetTable): number => {
  if (groups.length === 0) return LAYOUT.titleHeight + LAYOUT.emptyHeight
  const openingHeight = groups
    .flatMap((group) => group.rows)
    .slice(0, OPENING_ROW_COUNT)
    .reduce((height, cells) => height + estimateRowHeight(cells, columns), SLICE_HEADING_HEIGHT)
  return Math.min(openingHeight, MAX_OPENING_HEIGHT)
}

const getCoverHeight = (sheet: BuildSheet): number =>
  LAYOUT.mastheadHeight +
  LAYOUT.heroHeight +
  (sheet.facts.length > 0 ? LAYOUT.factsHeight : 0) +
  LAYOUT.scoresHeight

/**
 * Distributes the tables over pages, the first of which also holds the cover. WebKit, which prints
 * on iOS, neither repeats a table header nor keeps a row whole, so the breaks are computed here.
 */
export const paginateTables = (sheet: BuildSheet): TableSlice[][] => {
  let page: TableSlice[] = []
  const pages = [page]
  let usedHeight = getCoverHeight(sheet)

  const startPageUnlessFits = (height: number): boolean => {
    if (usedHeight + height <= LAYOUT.contentHeight) return false
    page = []
    pages.push(page)
    usedHeight = 0
    return true
  }

  for (const table of sheet.tables) {
    startPageUnlessFits(estimateOpeningHeight(table))
    if (table.groups.length === 0) {
      page.push({ table, isContinuation: false, groups: [] })
      usedHeight += estimateOpeningHeight(table)
    }
    let slice: TableSlice | null = null
    for (const group of table.groups) {
      const groupHeight = group.label === null ? 0 : LAYOUT.groupHeight
      let groupSlice: SheetGroup | null = null
      for (const cells of group.rows) {
        const rowHeight = estimateRowHeight(cells, table.columns)
        const isNewPage = startPageUnlessFits(
          rowHeight + (groupSlice ? 0 : groupHeight) + (slice ? 0 : SLICE_HEADING_HEIGHT),
        )
        if (!slice || isNewPage) {
          slice = { table, isContinuation: Boolean(slice), groups: [] }
          page.push(slice)
          usedHeight += SLICE_HEADING_HEIGHT
        }
        if (!groupSlice || isNewPage) {
          // A group's total appears once, so that nobody adds it twice.
          groupSlice = { label: group.label, detail: groupSlice ? '' : group.detail, rows: [] }
          slice.groups.push(groupSlice)
          usedHeight += groupHeight
        }
        groupSlice.rows.push(cells)
        usedHeight += rowHeight
      }
    }
  }
  return pages
}

export const countPages = (sheet: BuildSheet): number =>
  paginateTables(sheet).length + Math.ceil(sheet.bills.length / BILLS_PER_PAGE)
