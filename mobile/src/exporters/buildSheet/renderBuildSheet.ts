import { html, type Markup } from '@/exporters/buildSheet/html'
import type { SheetImages } from '@/exporters/buildSheet/images'
import { LAYOUT } from '@/exporters/buildSheet/layout'
import { BILLS_PER_PAGE, paginateTables, type TableSlice } from '@/exporters/buildSheet/pagination'
import { renderCover } from '@/exporters/buildSheet/renderCover'
import { renderStyleSheet } from '@/exporters/buildSheet/styleSheet'
import type { BuildSheet, SheetCell, SheetColumn, SheetGroup } from '@/exporters/buildSheet/types'
import type { Localization } from '@/exporters/types'
import type { Translate } from '@/lang/i18n'
import type { PrintFont } from '@/platform/types'

const renderTitle = (
  title: string,
  summary: string,
  isContinuation: boolean,
  translate: Translate,
) =>
  html`<div class="title spread">
    <h2>
      ${title}
      ${
        isContinuation &&
        html`<span class="secondary">${translate('transfer.sheet.continued')}</span>`
      }
    </h2>
    <span class="secondary">${!isContinuation && summary}</span>
  </div>`

const renderCell = ({ text, detail }: SheetCell, column: SheetColumn | undefined) =>
  html`<td class="${column?.style ?? ''}">${text}${detail ? html`<p>${detail}</p>` : null}</td>`

const renderGroup = ({ label, detail, rows }: SheetGroup, columns: SheetColumn[]) => [
  label !== null &&
    html`<tr class="group">
      <td colspan="${columns.length}">
        <div class="spread"><span>${label}</span><span>${detail}</span></div>
      </td>
    </tr>`,
  rows.map(
    (cells) =>
      html`<tr>
        ${cells.map((cell, index) => renderCell(cell, columns[index]))}
      </tr>`,
  ),
]

const renderHeaderCell = ({ label, width, style }: SheetColumn) =>
  html`<th class="${style ?? ''}" style="${width ? `width: ${width}px` : ''}">${label}</th>`

const renderTableSlice = ({ table, isContinuation, groups }: TableSlice, translate: Translate) => [
  renderTitle(table.title, table.summary, isContinuation, translate),
  groups.length === 0
    ? html`<p class="empty">${table.emptyText}</p>`
    : html`<table>
        <thead>
          <tr>
            ${table.columns.map(renderHeaderCell)}
          </tr>
        </thead>
        <tbody>
          ${groups.map((group) => renderGroup(group, table.columns))}
        </tbody>
      </table>`,
]

const renderBillPages = ({ bills }: SheetImages, translate: Translate): Markup[] =>
  Array.from({ length: Math.ceil(bills.length / BILLS_PER_PAGE) }, (_, pageIndex) => {
    const pageBills = bills.slice(pageIndex * BILLS_PER_PAGE, (pageIndex + 1) * BILLS_PER_PAGE)
    return html`${renderTitle(translate('transfer.sheet.bills'), '', pageIndex > 0, translate)}
      <div class="grid">
        ${pageBills.map(
          ({ caption, dataUri }) =>
            html`<figure>
              <img alt="" src="${dataUri}" />
              <figcaption class="clipped">${caption}</figcaption>
            </figure>`,
        )}
      </div>`
  })

/** Returns a self-contained HTML document with one element per Letter page. */
export const renderBuildSheet = (
  sheet: BuildSheet,
  images: SheetImages,
  fonts: readonly PrintFont[],
  { translate, formatter }: Localization,
): string => {
  const title = `${sheet.fullName} · ${translate('transfer.sheet.title')}`
  const pages = [
    ...paginateTables(sheet).map((slices, pageIndex) => [
      pageIndex === 0 && renderCover(sheet, images.photoDataUri, translate),
      slices.map((slice) => renderTableSlice(slice, translate)),
    ]),
    ...renderBillPages(images, translate),
  ]
  const renderFooter = (pageNumber: number) =>
    html`<footer class="spread">
      <span class="clipped">${title} · ${sheet.dateText}</span>
      <span>${translate('transfer.sheet.page', { pageNumber, pageCount: pages.length })}</span>
    </footer>`

  return html`<!doctype html>
    <html lang="${formatter.languageTag}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=${LAYOUT.pageWidth}" />
        <title>${title}</title>
        ${renderStyleSheet(fonts)}
      </head>
      <body>
        ${pages.map(
          (content, index) =>
            html`<section class="page">${content}${renderFooter(index + 1)}</section>`,
        )}
      </body>
    </html>`.text
}
