import type { Printer } from '@/platform/printer'

export const createPrinterMock = (): Printer => ({
  loadFonts: jest.fn().mockResolvedValue([]),
  sharePdf: jest.fn().mockResolvedValue(undefined),
  shareCsv: jest.fn().mockResolvedValue(undefined),
})
