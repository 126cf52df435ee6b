import type { Vehicle } from '@/domain/records'

export interface BuildSheetOptions {
  includesVin: boolean
  includesPrices: boolean
  includesLaps: boolean
  includesBills: boolean
}

export interface SheetFigure {
  label: string
  value: string
  unit: string
  stockText: string
  /** Null when the figure is stock. */
  delta: { value: number; text: string } | null
}

export interface SheetFact {
  label: string
  value: string
}

export interface SheetScore {
  label: string
  score: number
  attributes: SheetFact[]
}

export interface SheetColumn {
  label: string
  /** In CSS pixels. The one column without a width takes the remaining space. */
  width?: number
  style?: 'strong' | 'number' | 'lapTime'
}

export interface SheetCell {
  text: string
  detail?: string
}

export interface SheetGroup {
  /** Null in a table that has no groups. */
  label: string | null
  detail: string
  rows: SheetCell[][]
}

export interface SheetTable {
  title: string
  summary: string
  /** Shown in place of a table that has no rows. */
  emptyText: string
  columns: SheetColumn[]
  groups: SheetGroup[]
}

/** The sheet's content as display text. The PDF and the on-screen preview both render it. */
export interface BuildSheet {
  vehicle: Pick<Vehicle, 'bodyStyle' | 'paintColor' | 'photoUri'>
  /** `2019 Porsche 911 Carrera S`. */
  fullName: string
  overline: string
  /** `911 Carrera S`. */
  name: string
  dateText: string
  figures: SheetFigure[]
  facts: SheetFact[]
  scores: SheetScore[]
  tables: SheetTable[]
  bills: { fileName: string; caption: string }[]
}
