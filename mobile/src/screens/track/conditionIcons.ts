import type { IconName } from '@/components/Icon'
import type { TrackConditions } from '@/domain/records'

export const CONDITION_ICONS: Record<TrackConditions, IconName> = {
  dry: 'weather-sunny',
  damp: 'weather-partly-rainy',
  wet: 'weather-pouring',
}
