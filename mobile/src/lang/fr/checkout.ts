import type { checkout as english } from '@/lang/en/checkout'

export const checkout: typeof english = {
  errors: {},
}
