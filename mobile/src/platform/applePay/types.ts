export interface ApplePayLine {
  label: string
  amountCents: number
}

export interface ApplePayRequest {
  lines: ApplePayLine[]
  /** The sheet displays "Pay <label>", so the label is the merchant's name. */
  total: ApplePayLine
}

export interface ApplePayAuthorization {
  /** The serialized PKPaymentToken. It is sent to the API once, and never stored or logged. */
  token: string
  /** Displays the result and dismisses the sheet, which stays open until this is called. */
  completePayment: (isSuccessful: boolean) => Promise<void>
}

export interface ApplePay {
  isAvailable: () => Promise<boolean>
  /** Presents the sheet. Resolves to null when the user cancels it. */
  requestPayment: (request: ApplePayRequest) => Promise<ApplePayAuthorization | null>
}
