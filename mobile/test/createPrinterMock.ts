import type { Printer } from '@/platform/types'

export const createPrinterMock = (): Printer => ({
  loadFonts: jest.fn().mockResolvedValue([]),
  sharePdf: jest.fn().mockResolvedValue(undefined),
  shareCsv: jest.fn().mockResolvedValue(undefined),
})
