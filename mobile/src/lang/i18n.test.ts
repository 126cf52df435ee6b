import { en } from '@/lang/en'
import { fr } from '@/lang/fr'
import { createTranslate, translateErrorCode } from '@/lang/i18n'

const listPlaceholders = (node: unknown, path = ''): string[] =>
  typeof node === 'string'
    ? [...new Set(node.match(/%\{\w+\}/g))]
        .filter((name) => name !== '%{count}')
        .map((name) => `${path} ${name}`)
    : Object.entries(node as object).flatMap(([key, child]) =>
        listPlaceholders(child, `${path}.${key}`),
      )

test('a French text has no placeholder that its English text lacks', () => {
  expect(listPlaceholders(en)).toEqual(expect.arrayContaining(listPlaceholders(fr)))
})

test('French uses the singular for zero', () => {
  expect(createTranslate('fr')('garage.partCount', { count: 0 })).toBe('0 pièce')
})

test("a user's text is inserted unchanged", () => {
  expect(createTranslate('en')('build.deleted', { name: '$& $1 <b>' })).toBe('$& $1 <b> deleted')
})

test('an unknown error code gets the general text', () => {
  expect(translateErrorCode(createTranslate('en'), 'teapot')).toBe(en.errors.server_error)
})
