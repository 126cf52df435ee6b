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

/** Fills pages from top to bottom. */
class Paginator {
  private page: TableSlice[] = []
  readonly pages = [this.page]

  constructor(private usedHeight: number) {}

  addTable(table: SheetTable): void {
    const openingHeight = estimateOpeningHeight(table)
    this.startPageUnlessFits(openingHeight)
    if (table.groups.length === 0) {
      this.page.push({ table, isContinuation: false, groups: [] })
      this.usedHeight += openingHeight
    }
    table.groups.forEach((group) => this.addGroup(table, group))
  }

  private addGroup(table: SheetTable, { label, detail, rows }: SheetGroup): void {
    const labelHeight = label === null ? 0 : LAYOUT.groupHeight
    let groupSlice: SheetGroup | null = null
    for (const cells of rows) {
      const rowHeight = estimateRowHeight(cells, table.columns)
      const headingHeight = this.page.at(-1)?.table === table ? 0 : SLICE_HEADING_HEIGHT
      const isNewPage = this.startPageUnlessFits(
        headingHeight + (groupSlice ? 0 : labelHeight) + rowHeight,
      )
      if (!groupSlice || isNewPage) {
        // A group's total appears once, so that nobody adds it twice.
        groupSlice = { label, detail: groupSlice ? '' : detail, rows: [] }
        this.openTableSlice(table).groups.push(groupSlice)
        this.usedHeight += labelHeight
      }
      groupSlice.rows.push(cells)
      this.usedHeight += rowHeight
    }
  }

  /** Returns the table's slice on the current page, and adds it if the page has none. */
  private openTableSlice(table: SheetTable): TableSlice {
    const lastSlice = this.page.at(-1)
    if (lastSlice?.table === table) return lastSlice
    const isContinuation = this.pages.at(-2)?.at(-1)?.table === table
    const slice = { table, isContinuation, groups: [] }
    this.page.push(slice)
    this.usedHeight += SLICE_HEADING_HEIGHT
    return slice
  }

  private startPageUnlessFits(height: number): boolean {
    if (this.usedHeight + height <= LAYOUT.contentHeight) return false
    this.page = []
    this.pages.push(this.page)
    this.usedHeight = 0
    return true
  }
}

/**
 * Distributes the tables over pages, the first of which also holds the cover. WebKit, which prints
 * on iOS, neither repeats a table header nor keeps a row whole, so the breaks are computed here.
 */
export const paginateTables = (sheet: BuildSheet): TableSlice[][] => {
  const paginator = new Paginator(getCoverHeight(sheet))
  sheet.tables.forEach((table) => paginator.addTable(table))
  return paginator.pages
}

export const countPages = (sheet: BuildSheet): number =>
  paginateTables(sheet).length + Math.ceil(sheet.bills.length / BILLS_PER_PAGE)
