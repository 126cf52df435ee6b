import { type PartOffer, reviewCart } from '@/domain/cartReview'
import { createCartItem } from '@test/cartFactories'

const ITEMS = [createCartItem({ qty: 2, priceCents: 50_000 })]
const OFFER: PartOffer = { partId: 'intake', priceCents: 50_000, stockQty: 5, fitsVehicle: true }

test('without offers the subtotal uses the stored prices', () => {
  expect(reviewCart(ITEMS, undefined)).toMatchObject({ subtotalCents: 100_000, hasProblem: false })
})

test('a changed price is flagged and used in the subtotal', () => {
  expect(reviewCart(ITEMS, [{ ...OFFER, priceCents: 45_000 }])).toMatchObject({
    subtotalCents: 90_000,
    hasPriceChange: true,
  })
})

test.each([
  { offers: [], expected: 'discontinued' },
  { offers: [{ ...OFFER, fitsVehicle: false }], expected: 'doesNotFit' },
  { offers: [{ ...OFFER, stockQty: 0 }], expected: 'outOfStock' },
  { offers: [{ ...OFFER, stockQty: 1 }], expected: 'insufficientStock' },
  { offers: [{ ...OFFER, stockQty: 2 }], expected: null },
])('the problem of a line is $expected', ({ offers, expected }) => {
  expect(reviewCart(ITEMS, offers).lines[0]?.problem).toBe(expected)
})
