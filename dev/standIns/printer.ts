import type { Printer } from '@/platform/printer'

export const printerStandIn: Printer = {}
