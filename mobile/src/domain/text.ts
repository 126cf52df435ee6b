/** Orders by code unit, which suits ISO dates and ids. On Hermes, localeCompare calls native code. */
export const compareStrings = (first: string, second: string): number =>
  Number(first > second) - Number(first < second)

export const removeDiacritics = (text: string): string =>
  text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
