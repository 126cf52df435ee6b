export type ApplePay = object

export const nativeApplePay: ApplePay | null = null
