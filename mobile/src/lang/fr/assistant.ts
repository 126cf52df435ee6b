import type { assistant as english } from '@/lang/en/assistant'

export const assistant: typeof english = {
  errors: {},
}
