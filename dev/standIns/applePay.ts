import type { ApplePay } from '@/platform/applePay'

export const applePayStandIn: ApplePay | null = null
