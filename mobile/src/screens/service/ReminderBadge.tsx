import type { Vehicle } from '@/domain/records'

const ReminderBadge = (_props: { vehicle: Vehicle }) => null

export default ReminderBadge
