import { addEmailBreaks, joinNumbersToUnits } from '@/utils/lineBreaks'

test.each([
  ['Liquide de frein de course, 1 L', 'Liquide de frein de course, 1\u00A0L'],
  ['Sway bar, 25 mm (2.5 kg)', 'Sway bar, 25\u00A0mm (2.5\u00A0kg)'],
])('a number stays on the line of its unit in "%s"', (text, expected) => {
  expect(joinNumbersToUnits(text)).toBe(expected)
})

test.each(['Stage 1 ECU tune', 'Stage 2 Lightweight flywheel', 'Pack of 4 goujons'])(
  'a word that is not a unit can wrap in "%s"',
  (text) => {
    expect(joinNumbersToUnits(text)).toBe(text)
  },
)

test('an email address can wrap between the parts of its name, and before its domain', () => {
  expect(addEmailBreaks('marie.roy_2@mail.example.com').split('\u200B')).toEqual([
    'marie.',
    'roy_',
    '2@',
    'mail.example.com',
  ])
})
