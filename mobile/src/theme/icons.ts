import type { IconName } from '@/components/Icon'
import type { VehicleSystem } from '@/domain/systems'

export const SYSTEM_ICONS: Record<VehicleSystem, IconName> = {
  Engine: 'engine-outline',
  Exhaust: 'pipe',
  Drivetrain: 'car-shift-pattern',
  Braking: 'car-brake-alert',
  Suspension: 'car-traction-control',
  Chassis: 'car-sports',
}

export const FEATURE_ICONS = {
  Garage: 'garage-variant',
  Catalog: 'storefront-outline',
  Track: 'flag-checkered',
  Service: 'wrench-outline',
  Assistant: 'message-text-outline',
} satisfies Record<string, IconName>
