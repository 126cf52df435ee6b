import { validateShippingAddress } from '@/domain/cartAddress'

const ADDRESS = {
  name: 'Camille Roy',
  line1: '120 rue Principale',
  line2: '',
  city: 'Laval',
  province: 'QC',
  postalCode: 'H7X 1Y4',
}

const getFirstError = (overrides: Partial<typeof ADDRESS>) =>
  Object.values(validateShippingAddress({ ...ADDRESS, ...overrides }).errors)[0]

test.each(['h7x1y4', 'H7X-1Y4', ' h7x\u00A01y4 '])('postal code %j is normalized', (postalCode) => {
  expect(validateShippingAddress({ ...ADDRESS, postalCode }).address?.postalCode).toBe('H7X 1Y4')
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
