const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
}

/** Markup that `html` inserts without escaping. Construct it only from the app's own text. */
export class Markup {
  constructor(readonly text: string) {}
}

type Interpolation = Markup | string | number | null | false | Interpolation[]

const renderValue = (value: Interpolation | undefined): string => {
  if (value instanceof Markup) return value.text
  if (Array.isArray(value)) return value.map(renderValue).join('')
  if (value === null || value === undefined || value === false) return ''
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character)
}

/** A template tag that escapes every interpolated string. */
export const html = (strings: TemplateStringsArray, ...values: Interpolation[]): Markup =>
  new Markup(strings.map((text, index) => text + renderValue(values[index])).join(''))
