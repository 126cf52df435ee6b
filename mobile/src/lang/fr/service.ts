import type { service as english } from '@/lang/en/service'

export const service: typeof english = {}
