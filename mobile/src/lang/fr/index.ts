import type { en } from '@/lang/en'
import { account } from '@/lang/fr/account'
import { assistant } from '@/lang/fr/assistant'
import { booking } from '@/lang/fr/booking'
import { build } from '@/lang/fr/build'
import { catalog } from '@/lang/fr/catalog'
import { checkout } from '@/lang/fr/checkout'
import { common } from '@/lang/fr/common'
import { garage } from '@/lang/fr/garage'
import { onboarding } from '@/lang/fr/onboarding'
import { parts } from '@/lang/fr/parts'
import { service } from '@/lang/fr/service'
import { settings } from '@/lang/fr/settings'
import { track } from '@/lang/fr/track'
import { transfer } from '@/lang/fr/transfer'
import { vehicle } from '@/lang/fr/vehicle'

export const fr: typeof en = {
  account,
  assistant,
  booking,
  build,
  catalog,
  checkout,
  common,
  garage,
  onboarding,
  parts,
  service,
  settings,
  track,
  transfer,
  vehicle,
  errors: {
    ...account.errors,
    ...assistant.errors,
    ...booking.errors,
    ...catalog.errors,
    ...checkout.errors,
    ...common.errors,
    ...vehicle.errors,
  },
}
