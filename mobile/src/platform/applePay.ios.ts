import {
  PaymentComplete,
  PaymentMethodNameEnum,
  PaymentRequest,
  SupportedNetworkEnum,
} from '@rnw-community/react-native-payments'

import { env } from '@/config/env'
import type { ApplePay, ApplePayLine, ApplePayRequest } from '@/platform/types'

const CURRENCY_CODE = 'CAD'
const SUPPORTED_NETWORKS = [
  SupportedNetworkEnum.Visa,
  SupportedNetworkEnum.Mastercard,
  SupportedNetworkEnum.Amex,
  SupportedNetworkEnum.Interac,
]

// The library exposes the device check only on a request, which must have a non-zero total.
const PROBE_REQUEST: ApplePayRequest = { lines: [], total: { label: 'Rennbuch', amountCents: 1 } }

const createPaymentItem = ({ label, amountCents }: ApplePayLine) => ({
  label,
  amount: { currency: CURRENCY_CODE, value: (amountCents / 100).toFixed(2) },
})

// The sheet requests no address: the library cannot update the tax when the address changes there.
const createPaymentRequest = (merchantIdentifier: string, { lines, total }: ApplePayRequest) =>
  new PaymentRequest(
    [
      {
        supportedMethods: PaymentMethodNameEnum.ApplePay,
        data: {
          merchantIdentifier,
          countryCode: 'CA',
          currencyCode: CURRENCY_CODE,
          supportedNetworks: SUPPORTED_NETWORKS,
        },
      },
    ],
    { displayItems: lines.map(createPaymentItem), total: createPaymentItem(total) },
  )

/** The library rejects a cancellation with its generic code, so only the message identifies it. */
const isCancellation = (error: unknown) => error instanceof Error && /canceled/.test(error.message)

const createApplePay = (merchantIdentifier: string): ApplePay => ({
  isAvailable: async () => createPaymentRequest(merchantIdentifier, PROBE_REQUEST).canMakePayment(),

  requestPayment: async (request) => {
    try {
      const response = await createPaymentRequest(merchantIdentifier, request).show()
      return {
        token: JSON.stringify(response.details.applePayToken),
        completePayment: (isSuccessful) =>
          response.complete(isSuccessful ? PaymentComplete.SUCCESS : PaymentComplete.FAIL),
      }
    } catch (error) {
      if (isCancellation(error)) return null
      throw error
    }
  },
})

export const nativeApplePay: ApplePay | null = env.applePayMerchantId
  ? createApplePay(env.applePayMerchantId)
  : null
