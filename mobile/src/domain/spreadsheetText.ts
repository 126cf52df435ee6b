// Apostrophes are part of the pattern so that text which already looks escaped survives a round trip.
const FORMULA_PATTERN = /^['\s]*[=+\-@]/

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. */
export const escapeFormula = (text: string): string =>
  FORMULA_PATTERN.test(text) ? `'${text}` : text

export const unescapeFormula = (text: string): string =>
  text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text
