import type { IconName } from '@/components/Icon'
import type { ServiceType } from '@/domain/records'

export const SERVICE_TYPE_ICONS: Record<ServiceType, IconName> = {
  oil: 'oil',
  brakes: 'car-brake-alert',
  tires: 'tire',
  inspection: 'clipboard-check-outline',
  repair: 'wrench-outline',
  other: 'text-box-outline',
}
