import { validateShippingAddress } from '@/domain/cartAddress'
import { SHIPPING_ADDRESS } from '@test/cartFactories'

const getFirstError = (overrides: Record<string, string>) =>
  Object.values(validateShippingAddress({ ...SHIPPING_ADDRESS, ...overrides }).errors)[0]

test.each(['h7x1y4', 'H7X-1Y4', ' h7x\u00A01y4 '])('postal code %j is normalized', (postalCode) => {
  expect(validateShippingAddress({ ...SHIPPING_ADDRESS, postalCode }).address?.postalCode).toBe(
    'H7X 1Y4',
  )
})

test.each(['', '90210', 'H7X 1Y', 'H7O 1Y4'])('postal code %j is invalid', (postalCode) => {
  expect(getFirstError({ postalCode })).toBe('invalidPostalCode')
})

test('a postal code of another province is refused', () => {
  expect(getFirstError({ province: 'AB' })).toBe('provinceMismatch')
})

test('a name of only spaces is refused', () => {
  expect(getFirstError({ name: '  ' })).toBe('required')
})
