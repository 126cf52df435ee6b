import type { catalog as english } from '@/lang/en/catalog'

export const catalog: typeof english = {
  errors: {},
}
