import { account } from '@/lang/en/account'
import { assistant } from '@/lang/en/assistant'
import { booking } from '@/lang/en/booking'
import { build } from '@/lang/en/build'
import { catalog } from '@/lang/en/catalog'
import { checkout } from '@/lang/en/checkout'
import { common } from '@/lang/en/common'
import { garage } from '@/lang/en/garage'
import { onboarding } from '@/lang/en/onboarding'
import { parts } from '@/lang/en/parts'
import { service } from '@/lang/en/service'
import { settings } from '@/lang/en/settings'
import { track } from '@/lang/en/track'
import { transfer } from '@/lang/en/transfer'
import { vehicle } from '@/lang/en/vehicle'

export const en = {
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
  /** Texts by API error code. */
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
