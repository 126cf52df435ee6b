import type { IconName } from '@/components/Icon'
import type { BookingPhase } from '@/domain/bookings'
import type { Tone } from '@/theme/colors'

export const BOOKING_PHASE_STYLES: Record<BookingPhase, { icon: IconName; tone: Tone }> = {
  requested: { icon: 'calendar-clock', tone: 'warning' },
  confirmed: { icon: 'calendar-check', tone: 'success' },
  declined: { icon: 'calendar-remove', tone: 'error' },
  cancelled: { icon: 'calendar-remove', tone: 'neutral' },
  unanswered: { icon: 'calendar-question', tone: 'neutral' },
}
