import type { booking as english } from '@/lang/en/booking'

export const booking: typeof english = {
  errors: {},
}
