import { nativeApplePay } from '@/platform/applePay'

jest.mock('@/config/env', () => ({ env: { applePayMerchantId: 'merchant.com.example' } }))

// Only the native module is replaced, so the library's own request and response code runs.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry')
  const paymentsModule = { show: jest.fn(), complete: jest.fn(), canMakePayments: jest.fn() }
  return {
    ...registry,
    get: (name: string) => (name === 'Payments' ? paymentsModule : registry.get(name)),
  }
})

const paymentsModule: Record<'show' | 'complete' | 'canMakePayments', jest.Mock> = jest
  .requireMock('react-native/Libraries/TurboModule/TurboModuleRegistry')
  .get('Payments')

const REQUEST = {
  lines: [{ label: 'Subtotal', amountCents: 124_905 }],
  total: { label: 'Rennbuch', amountCents: 143_610 },
}

beforeEach(() => {
  const token = { transactionIdentifier: 'T1', paymentData: '{"data":"ciphertext"}' }
  paymentsModule.show.mockReset().mockResolvedValue(JSON.stringify({ token }))
})

test('availability is the answer of the device', async () => {
  paymentsModule.canMakePayments.mockResolvedValue(false)

  expect(await nativeApplePay?.isAvailable()).toBe(false)
})

test('the sheet receives amounts as decimal strings in CAD', async () => {
  await nativeApplePay?.requestPayment(REQUEST)

  expect(paymentsModule.show.mock.calls[0][1]).toMatchObject({
    displayItems: [{ label: 'Subtotal', amount: { currency: 'CAD', value: '1249.05' } }],
    total: { label: 'Rennbuch', amount: { currency: 'CAD', value: '1436.10' } },
  })
})

test('an authorization carries the serialized payment token', async () => {
  const authorization = await nativeApplePay?.requestPayment(REQUEST)

  expect(authorization?.token).toBe(
    '{"transactionIdentifier":"T1","paymentData":{"data":"ciphertext"}}',
  )
})

test.each([
  [true, 'success'],
  [false, 'fail'],
])('completePayment(%s) reports %s to the sheet', async (isSuccessful, expectedStatus) => {
  const authorization = await nativeApplePay?.requestPayment(REQUEST)

  await authorization?.completePayment(isSuccessful)

  expect(paymentsModule.complete).toHaveBeenLastCalledWith(expectedStatus)
})

test('a cancelled sheet resolves to null', async () => {
  paymentsModule.show.mockRejectedValue(new Error('Payment process canceled by user.'))

  expect(await nativeApplePay?.requestPayment(REQUEST)).toBeNull()
})

test('any other native error rejects', async () => {
  paymentsModule.show.mockRejectedValue(new Error('No merchant identifier provided'))

  await expect(nativeApplePay?.requestPayment(REQUEST)).rejects.toThrow('No merchant identifier')
})
