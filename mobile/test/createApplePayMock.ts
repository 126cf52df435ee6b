import type { ApplePay } from '@/platform/types'

/** Authorizes every request with `token`, without presenting a sheet. */
export const createApplePayMock = (token = 'approved-token') => {
  const completePayment = jest.fn(async (_isSuccessful: boolean) => {})
  const applePay: jest.Mocked<ApplePay> = {
    isAvailable: jest.fn().mockResolvedValue(true),
    requestPayment: jest.fn().mockResolvedValue({ token, completePayment }),
  }
  return { ...applePay, completePayment }
}
