import { type CartPart, getAddRefusal, incrementCartItem, MAX_CART_ITEM_COUNT } from '@/domain/cart'
import { createCartItem } from '@test/cartFactories'
import { VEHICLE_ID } from '@test/recordFactories'

const INTAKE: CartPart = {
  id: 'intake',
  nameEn: 'Carbon intake',
  nameFr: 'Admission en carbone',
  system: 'Engine',
  priceCents: 55_000,
  stockQty: 20,
}

test.each([
  { qty: 1, stockQty: 0, expected: 'outOfStock' },
  { qty: 2, stockQty: 2, expected: 'stockLimit' },
  { qty: 10, stockQty: 20, expected: 'quantityLimit' },
  { qty: 9, stockQty: 10, expected: null },
])('$qty in the cart and $stockQty in stock gives $expected', ({ qty, stockQty, expected }) => {
  expect(getAddRefusal([createCartItem({ qty })], { ...INTAKE, stockQty })).toBe(expected)
})

test('a full cart refuses a new part', () => {
  const items = Array.from({ length: MAX_CART_ITEM_COUNT }, (_, index) =>
    createCartItem({ partId: `part-${index}` }),
  )

  expect(getAddRefusal(items, INTAKE)).toBe('cartFull')
})

test('a new part starts at quantity 1 and the catalog price', () => {
  expect(incrementCartItem([], VEHICLE_ID, INTAKE)).toMatchObject({ qty: 1, priceCents: 55_000 })
})

test('adding a second unit does not accept a changed price', () => {
  const item = createCartItem({ priceCents: 50_000 })

  expect(incrementCartItem([item], VEHICLE_ID, INTAKE)).toEqual({ ...item, qty: 2 })
})
