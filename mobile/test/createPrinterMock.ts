import type { Printer } from '@/platform/printer'

export const createPrinterMock = (): Printer => ({})
