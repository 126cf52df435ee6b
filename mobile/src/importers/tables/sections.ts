import { normalizeText } from '@/importers/text'

const MARKER_PATTERN = /^[ "]*##? ?([a-zÀ-ÿ]+)[ ",;\t|]*$/i

export interface Section {
  name: string
  text: string
  firstLineNumber: number
}

/**
 * Splits a file at markers such as `## Costs`, so that the malformed CSV of one section cannot
 * affect another. A marker whose name does not match `namePattern` is text inside a note.
 */
export const splitSections = (text: string, namePattern: RegExp): Section[] => {
  const lines = text.split('\n')
  const markers = lines
    .map((line, index) => ({ name: normalizeText(MARKER_PATTERN.exec(line)?.[1] ?? ''), index }))
    .filter(({ name }) => namePattern.test(name))
  // A first marker inside a quoted cell belongs to a note of a plain table.
  const quoteCount = lines.slice(0, markers[0]?.index).join('').split('"').length - 1
  if (quoteCount % 2 === 1) return []
  return markers.map(({ name, index }, markerIndex) => ({
    name,
    text: lines.slice(index + 1, markers[markerIndex + 1]?.index).join('\n'),
    firstLineNumber: index + 2,
  }))
}
