import type { transfer as english } from '@/lang/en/transfer'

export const transfer: typeof english = {}
