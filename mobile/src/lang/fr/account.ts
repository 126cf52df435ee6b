import type { account as english } from '@/lang/en/account'

export const account: typeof english = {
  errors: {},
}
