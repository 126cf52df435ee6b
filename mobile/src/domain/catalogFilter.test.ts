import fc from 'fast-check'

import { type CatalogFilter, filterCatalogParts, type SystemNames } from '@/domain/catalogFilter'
import { createCatalogItem } from '@test/catalogFactories'

const SYSTEM_NAMES: SystemNames = {
  Engine: 'Engine Moteur',
  Exhaust: 'Exhaust Échappement',
  Drivetrain: 'Drivetrain Transmission',
  Braking: 'Braking Freinage',
  Suspension: 'Suspension',
  Chassis: 'Chassis Châssis',
}

const PARTS = [
  createCatalogItem({
    id: 'cat-back',
    sku: 'RK-CAT-1001',
    nameEn: 'Cat-back system',
    system: 'Exhaust',
    priceCents: 300,
    attributeDeltas: { flow: 11 },
  }),
  createCatalogItem({
    id: 'pads',
    brand: 'Zündfels',
    nameEn: 'Track pad set',
    nameFr: 'Plaquettes de frein',
    system: 'Braking',
    priceCents: 100,
    stockQty: 0,
    attributeDeltas: { bite: 12, feel: 3 },
  }),
  createCatalogItem({ id: 'tune', nameEn: 'Stage 1 tune', priceCents: 200, powerDeltaKw: 30 }),
]

const listIds = (filter: Partial<CatalogFilter>) =>
  filterCatalogParts(
    PARTS,
    { query: '', system: undefined, isInStockOnly: false, sort: 'score_gain', ...filter },
    SYSTEM_NAMES,
  ).map((part) => part.id)

test.each([
  ['EXHAUST', ['cat-back']],
  ['echappement', ['cat-back']],
  ['exhuast', ['cat-back']],
  ['echapement', ['cat-back']],
  ['catback', ['cat-back']],
  ['rk-cat-1001', ['cat-back']],
  ['zundfels', ['pads']],
  ['track pads', ['pads']],
  ['plaquettes pour freins', ['pads']],
  ['plaquettes en frein', ['pads']],
  ['stage 1', ['tune']],
  ['stage 2', []],
  ['windshield', []],
  ['%', []],
])('the query "%s" finds %j', (query, expectedIds) => {
  expect(listIds({ query })).toEqual(expectedIds)
})

test('any two adjacent letters of a word can be swapped', () => {
  const word = 'plaquette'
  fc.assert(
    fc.property(fc.nat(word.length - 2), (index) => {
      const swappedPair = word.charAt(index + 1) + word.charAt(index)
      const query = word.slice(0, index) + swappedPair + word.slice(index + 2)

      expect(listIds({ query })).toEqual(['pads'])
    }),
    { seed: 1 },
  )
})

test('the system filter keeps one system', () => {
  expect(listIds({ system: 'Braking' })).toEqual(['pads'])
})

test('the stock filter drops a sold-out part', () => {
  expect(listIds({ isInStockOnly: true })).toEqual(['cat-back', 'tune'])
})

test.each([
  ['score_gain', ['pads', 'cat-back', 'tune']],
  ['power_gain', ['tune', 'cat-back', 'pads']],
  ['price_ascending', ['pads', 'tune', 'cat-back']],
  ['price_descending', ['cat-back', 'tune', 'pads']],
] as const)('%s orders the parts as %j', (sort, expectedIds) => {
  expect(listIds({ sort })).toEqual(expectedIds)
})
